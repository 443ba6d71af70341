import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ContactFields } from '../../components/account/ContactFields';
import { CredentialFields } from '../../components/account/CredentialFields';
import { EntryScreen } from '../../components/account/EntryScreen';
import { PillButton } from '../../components/common/PillButton';
import { useBackKey } from '../../hooks/useBackKey';
import { useSave } from '../../hooks/useSave';
import { signUp } from '../../services/accounts';
import type { EntryProps } from './SignIn';

const FIRST_STEP = {
  title: 'Sign up',
  subtitle: 'Step 1 of 2. One account serves as landlord and as tenant.',
};
const SECOND_STEP = { title: 'About you', subtitle: 'Step 2 of 2. The phone number is optional.' };

export function SignUp({ typed, onSwitch }: EntryProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { ...typed, display_name: '', phone: '' },
    mode: 'onTouched',
  });
  const { submit, busy } = useSave(form, { send: signUp });
  const [continued, setContinued] = useState(false);

  // A refused email or password is mended on the first step.
  const { email, password } = form.formState.errors;
  if (continued && (email || password)) setContinued(false);

  const goOn = async (): Promise<void> => setContinued(await form.trigger(['email', 'password']));
  const goBack = (): void => (continued ? setContinued(false) : onSwitch(form.getValues()));
  useBackKey(goBack);

  return (
    <FormProvider {...form}>
      <EntryScreen {...(continued ? SECOND_STEP : FIRST_STEP)}>
        {/* Hidden but still mounted, so that the server's refusal finds its field. */}
        <View aria-hidden={continued} className={continued ? 'hidden' : 'gap-4'}>
          <CredentialFields isNew onSubmit={goOn} />
          <PillButton label="Continue" onPress={goOn} className="mt-2" />
          <PillButton variant="link" label="I already have an account" onPress={goBack} />
        </View>
        {continued && (
          <>
            <ContactFields onSubmit={submit} />
            <PillButton label="Sign up" busy={busy} onPress={submit} className="mt-2" />
            <PillButton variant="link" label="Back" onPress={goBack} />
          </>
        )}
      </EntryScreen>
    </FormProvider>
  );
}
