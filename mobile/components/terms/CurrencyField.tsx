import { CURRENCIES, currencySymbol } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useField } from '../../hooks/useField';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { PickerField } from '../common/PickerField';

const CURRENCY_CHOICES = CURRENCIES.map(({ code, name, countries }) => ({
  value: code,
  label: code,
  detail: name,
  keywords: [currencySymbol(code), ...countries].join(' '),
}));

export function CurrencyField({
  name,
  className,
}: {
  name: string;
  className?: string;
}): ReactElement {
  const { field, fieldState } = useField({ name });
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField
        label="Currency"
        required
        text={field.value || null}
        error={fieldState.error?.message}
        onPress={() => setChoosing(true)}
        className={className}
      />
      <ChoiceSheet
        title="Currency"
        search="Code, name or country"
        visible={choosing}
        onClose={() => setChoosing(false)}
        options={CURRENCY_CHOICES}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
