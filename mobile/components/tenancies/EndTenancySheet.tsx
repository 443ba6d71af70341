import { zodResolver } from '@hookform/resolvers/zod';
import { dayField, defaultLastDay, type Tenancy } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { endTenancy } from '../../services/tenancies';
import { today } from '../../utils/device';
import { AppText } from '../common/AppText';
import { DateField } from '../common/DateField';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';

const endingForm = z.object({ ended_at: dayField });

interface Props {
  propertyId: string;
  tenancy: Tenancy;
  onClose: () => void;
}

export function EndTenancySheet({ propertyId, tenancy, onClose }: Props): ReactElement {
  const { showTenancy } = useUnitWrites(propertyId);
  const form = useForm({
    resolver: zodResolver(endingForm),
    defaultValues: { ended_at: defaultLastDay(tenancy, today()) },
  });
  const save = useSave(form, {
    send: async ({ ended_at }) => showTenancy(await endTenancy(tenancy.id, ended_at)),
    onDone: onClose,
  });
  return (
    <Sheet
      title={`End the tenancy of ${tenancy.tenant_name}?`}
      onClose={onClose}
      footer={
        <PillButton variant="danger" label="End tenancy" busy={save.busy} onPress={save.submit} />
      }>
      <DateField
        control={form.control}
        name="ended_at"
        label="Last day charged"
        required
        min={tenancy.start_date}
      />
      <AppText variant="detail" tone="muted">
        The unit becomes vacant, and this can’t be undone. You can still log and invoice rent up to
        that day, and the tenant keeps a read-only history.
      </AppText>
    </Sheet>
  );
}
