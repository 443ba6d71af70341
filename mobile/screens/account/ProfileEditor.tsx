import { zodResolver } from '@hookform/resolvers/zod';
import { profileChangesSchema } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ContactFields } from '../../components/account/ContactFields';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import { useSession } from '../../contexts/SessionContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { changeProfile } from '../../services/accounts';
import type { ScreenProps } from '../../utils/routes';

export function ProfileEditor({ navigation }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { display_name, phone } = useSession().profile;
  const form = useForm({
    resolver: zodResolver(profileChangesSchema),
    defaultValues: { display_name, phone: phone ?? '' },
  });
  const save = useSave(form, { send: changeProfile, onDone: () => navigation.goBack() });
  useLeaveGuard(form);
  return (
    <PushedScreen
      title="Name and phone"
      footer={<PillButton label="Save" busy={save.busy} onPress={save.submit} />}>
      <FormProvider {...form}>
        <ContactFields onSubmit={save.submit} />
      </FormProvider>
    </PushedScreen>
  );
}
