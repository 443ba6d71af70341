import { zodResolver } from '@hookform/resolvers/zod';
import {
  tenancyFieldsSchema,
  type TenancyDetail,
  type TenancyFields,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';
import type { NewId } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { useStartUpload } from '../../hooks/useUploads';
import type { LocalFile } from '../../utils/localFile';
import { AppText } from '../common/AppText';
import { DateField } from '../common/DateField';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
import { SectionHeading } from '../common/SectionHeading';
import { TextField } from '../common/TextField';
import { ChosenFiles } from '../files/ChosenFiles';
import { FileGallery } from '../files/FileGallery';

const formSchema = tenancyFieldsSchema.extend({ documents: z.array(z.custom<LocalFile>()) });

interface Props {
  title: string;
  propertyId: string;
  /** Names the unit. */
  caption: string;
  initial: Partial<TenancyFields> & Pick<TenancyFields, 'start_date'>;
  /** Left out for a new tenancy, whose documents wait until it is saved. */
  tenancyId?: string;
  send: (fields: TenancyFields, newId: NewId) => Promise<TenancyDetail>;
}

export function TenancyForm({
  title,
  propertyId,
  caption,
  initial,
  tenancyId,
  send,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { showTenancy } = useUnitWrites(propertyId);
  const startUpload = useStartUpload();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      tenant_name: initial.tenant_name ?? '',
      tenant_phone: initial.tenant_phone ?? '',
      tenant_email: initial.tenant_email ?? '',
      id_note: initial.id_note ?? '',
      start_date: initial.start_date,
      end_date: initial.end_date ?? null,
      billing_start: initial.billing_start ?? null,
      documents: [],
    },
  });
  const { control } = form;
  useLeaveGuard(form);
  const save = useSave(form, {
    send: ({ documents, ...fields }, newId) => send(fields, newId),
    onDone(tenancy, { documents }) {
      for (const file of documents)
        startUpload({ parent_type: 'tenancy', parent_id: tenancy.id }, file);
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
      {tenancyId ? (
        <FileGallery parent_type="tenancy" parent_id={tenancyId} />
      ) : (
        <Controller
          control={control}
          name="documents"
          render={({ field }) => <ChosenFiles files={field.value} onChange={field.onChange} />}
        />
      )}
    </PushedScreen>
  );
}
