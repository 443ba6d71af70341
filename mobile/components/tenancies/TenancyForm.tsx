import { zodResolver } from '@hookform/resolvers/zod';
import {
  tenancyFieldsSchema,
  type TenancyDetail,
  type TenancyFields,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { NewId } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { AppText } from '../common/AppText';
import { DateField } from '../common/DateField';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
import { SectionHeading } from '../common/SectionHeading';
import { TextField } from '../common/TextField';

interface Props {
  title: string;
  propertyId: string;
  /** Names the unit. */
  caption: string;
  initial: Partial<TenancyFields> & Pick<TenancyFields, 'start_date'>;
  send: (fields: TenancyFields, newId: NewId) => Promise<TenancyDetail>;
}

export function TenancyForm({ title, propertyId, caption, initial, send }: Props): ReactElement {
  const navigation = useNavigation();
  const { showTenancy } = useUnitWrites(propertyId);
  const form = useForm({
    resolver: zodResolver(tenancyFieldsSchema),
    defaultValues: {
      tenant_name: initial.tenant_name ?? '',
      tenant_phone: initial.tenant_phone ?? '',
      tenant_email: initial.tenant_email ?? '',
      id_note: initial.id_note ?? '',
      start_date: initial.start_date,
      end_date: initial.end_date ?? null,
      billing_start: initial.billing_start ?? null,
    },
  });
  const { control } = form;
  useLeaveGuard(form);
  const save = useSave(form, {
    send,
    onDone(tenancy) {
      showTenancy(tenancy);
      navigation.goBack();
    },
  });

  return (
    <PushedScreen
      title={title}
      footer={<PillButton label="Save" busy={save.busy} onPress={save.submit} />}>
      <AppText tone="muted">{caption}</AppText>
      <TextField
        control={control}
        name="tenant_name"
        label="Name"
        required
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="tenant_phone" label="Phone" inputMode="tel" />
      <TextField
        control={control}
        name="tenant_email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="id_note" label="ID note" hint="Only you see this." />
      <SectionHeading title="Lease" />
      <DateField control={control} name="start_date" label="Start date" required />
      <DateField control={control} name="end_date" label="Lease end" />
      <DateField
        control={control}
        name="billing_start"
        label="Bill from"
        hint="Rent periods run from the start date unless you pick a later day, such as the 1st."
      />
    </PushedScreen>
  );
}
