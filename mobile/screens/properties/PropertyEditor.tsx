import { zodResolver } from '@hookform/resolvers/zod';
import {
  plural,
  propertyFieldsSchema,
  type Property,
  type PropertyWithUnits,
} from '@landlord-tenant/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import { TextField } from '../../components/common/TextField';
import { WithProperty } from '../../components/properties/WithProperty';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { propertyQuery } from '../../hooks/useProperties';
import { useReadVersion } from '../../hooks/useReadVersion';
import { useSave } from '../../hooks/useSave';
import { changeProperty, createProperty } from '../../services/properties';
import { changedFields } from '../../utils/changedFields';
import type { ScreenProps } from '../../utils/routes';

export function PropertyEditor({ route }: ScreenProps<'PropertyEditor'>): ReactElement {
  const { propertyId, copy } = route.params;
  if (!propertyId) return <PropertyForm title="New property" />;
  const title = copy ? 'Copy property' : 'Edit property';
  return (
    <WithProperty title={title} propertyId={propertyId}>
      {(property) => (
        <PropertyForm title={title} {...(copy ? { model: property } : { property })} />
      )}
    </WithProperty>
  );
}

interface FormProps {
  title: string;
  /** The property to edit. */
  property?: Property;
  /** The property whose structure a new one starts with. */
  model?: PropertyWithUnits;
}

function PropertyForm({ title, property, model }: FormProps): ReactElement {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const [opened] = useState(property);
  const withVersion = useReadVersion(property?.version ?? 0);
  const form = useForm({
    resolver: zodResolver(propertyFieldsSchema),
    defaultValues: {
      name: opened?.name ?? '',
      address: opened?.address ?? '',
      notes: opened?.notes ?? '',
    },
  });
  useLeaveGuard(form);

  const save = useSave(form, {
    send: (fields, newId) =>
      opened
        ? withVersion((version) =>
            changeProperty(opened.id, { ...changedFields(opened, fields), version })
          )
        : createProperty({ ...fields, id: newId(), copy_of: model?.id }),
    onDone(saved) {
      const { queryKey } = propertyQuery(saved.id);
      if (!model)
        queries.setQueryData(queryKey, (known) => ({ floors: [], units: [], ...known, ...saved }));
      if (opened) return navigation.goBack();
      navigation.dispatch(StackActions.replace('PropertyDetail', { propertyId: saved.id }));
    },
  });

  return (
    <PushedScreen
      title={title}
      footer={<PillButton label="Save" busy={save.busy} onPress={save.submit} />}>
      {model && (
        <AppText tone="muted">
          It starts with the floors, {plural(model.unit_count, 'unit')} and rent terms of{' '}
          {model.name}, and no tenants.
        </AppText>
      )}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        required
        placeholder="Lake View"
        autoCapitalize="words"
      />
      <TextField control={form.control} name="address" label="Address" />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        multiline
        hint="Only you see these."
      />
    </PushedScreen>
  );
}
