import {
  changeTakesHoldOn,
  formatDay,
  nextChangeDay,
  termsTimeline,
  type Unit,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { today } from '../../utils/device';
import { AppText } from '../common/AppText';
import { DateField } from '../common/DateField';
import type { TypedUnit } from './unitForm';

/** Says when a change of the terms below would start. It stands above them, to be seen first. */
export function NewRentDate({ unit }: { unit: Unit }): ReactElement | null {
  const { control } = useFormContext<TypedUnit>();
  const from = useWatch({ control, name: 'effective_from' });
  if (!unit.tenancy) {
    const scheduled = termsTimeline(unit, today()).some(({ when }) => when === 'scheduled');
    return scheduled ? (
      <AppText variant="detail" tone="warn">
        New terms here replace the scheduled change of rent.
      </AppText>
    ) : null;
  }
  const next = nextChangeDay(unit.terms_history, from);
  const until = next ? `, until the change of ${formatDay(next)}` : '';
  return (
    <DateField
      control={control}
      name="effective_from"
      label="Changes apply from"
      required
      hint={
        from
          ? `They price periods from ${formatDay(changeTakesHoldOn(unit, from))}${until}.`
          : undefined
      }
    />
  );
}
