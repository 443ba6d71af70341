import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../common/TextField';

/** Email and password, for the form of the surrounding `FormProvider`. */
export function CredentialFields({
  isNew,
  onSubmit,
}: {
  isNew?: boolean;
  onSubmit: () => void;
}): ReactElement {
  const { control, setFocus } = useFormContext<{ email: string; password: string }>();
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        hint={isNew ? 'At least 8 characters.' : undefined}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
