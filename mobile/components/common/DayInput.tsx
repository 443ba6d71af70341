import { formatDay, localDay, localInstant, type Day } from '@landlord-tenant/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { today } from '../../utils/device';
import type { FieldLook } from './FieldFrame';
import { PickerField } from './PickerField';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

export interface DayInputProps extends FieldLook {
  value: Day | null;
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
  error?: string;
}

/** A date input that is not tied to a form. Android has its own dialog; iOS's calendar gets a sheet. */
export function DayInput({ value, onChange, min, max, ...frame }: DayInputProps): ReactElement {
  const [draft, setDraft] = useState<Day | null>(null);
  const limits = {
    minimumDate: min ? localInstant(min, 0) : undefined,
    maximumDate: max ? localInstant(max, 23) : undefined,
  };

  const open = (): void => {
    let day = value ?? today();
    if (min && day < min) day = min;
    if (max && day > max) day = max;
    if (Platform.OS === 'ios') return setDraft(day);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: localInstant(day),
      onValueChange: (_, picked) => onChange(localDay(picked)),
      ...limits,
    });
  };

  const accept = (): void => {
    onChange(draft);
    setDraft(null);
  };

  return (
    <>
      <PickerField
        icon="calendar-outline"
        text={value && formatDay(value)}
        onPress={open}
        onClear={frame.required ? undefined : () => onChange(null)}
        {...frame}
      />
      {draft !== null && (
        <Sheet
          title={frame.label}
          onClose={() => setDraft(null)}
          footer={<PillButton label="Done" onPress={accept} />}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={localInstant(draft)}
            onValueChange={(_, picked) => setDraft(localDay(picked))}
            style={{ alignSelf: 'center' }}
            {...limits}
          />
        </Sheet>
      )}
    </>
  );
}
