import {
  periodName,
  periodsToOffer,
  type Day,
  type LedgerEntry,
  type OfferedPeriod,
  type Schedule,
} from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { today } from '../../utils/device';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { PickerField } from '../common/PickerField';

interface Props {
  tenancy: Schedule;
  logs: readonly LedgerEntry[];
  /** The first day of the chosen period. */
  value: Day | undefined;
  text: string | null;
  error?: string;
  detailOf: (period: OfferedPeriod) => string | undefined;
  onChange: (start: Day) => void;
}

export function PeriodPicker({
  tenancy,
  logs,
  value,
  detailOf,
  onChange,
  ...field
}: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField required label="Period" {...field} onPress={() => setChoosing(true)} />
      {choosing && (
        <ChoiceSheet
          title="Period"
          search="Month or year"
          options={periodsToOffer(tenancy, logs, today()).map((period) => ({
            value: period.start,
            label: periodName(period),
            detail: detailOf(period),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
