import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, type SignInInput } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { CredentialFields } from '../../components/account/CredentialFields';
import { EntryScreen } from '../../components/account/EntryScreen';
import { PillButton } from '../../components/common/PillButton';
import { useSave } from '../../hooks/useSave';
import { signIn } from '../../services/accounts';

export interface EntryProps {
  typed: SignInInput;
  onSwitch: (typed: SignInInput) => void;
}

export function SignIn({ typed, onSwitch }: EntryProps): ReactElement {
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: typed });
  const { submit, busy } = useSave(form, { send: signIn });
  return (
    <EntryScreen title="Sign in" subtitle="Your units, tenants and rent, in one record.">
      <FormProvider {...form}>
        <CredentialFields onSubmit={submit} />
      </FormProvider>
      <PillButton label="Sign in" busy={busy} onPress={submit} className="mt-2" />
      <PillButton
        variant="outline"
        label="Create an account"
        onPress={() => onSwitch(form.getValues())}
      />
    </EntryScreen>
  );
}
