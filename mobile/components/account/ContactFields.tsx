import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../common/TextField';

/** Name and phone, for the form of the surrounding `FormProvider`. */
export function ContactFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { control, setFocus } = useFormContext<{ display_name: string; phone: string }>();
  return (
    <>
      <TextField
        control={control}
        name="display_name"
        label="Name"
        required
        hint="Your tenants or your landlord will see this."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
