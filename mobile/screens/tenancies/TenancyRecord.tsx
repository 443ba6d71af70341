import { formatDay, type TenancyDetail } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { FactList } from '../../components/common/FactList';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import { StatusPill } from '../../components/common/StatusPill';
import { WithAside } from '../../components/common/WithAside';
import { WithData } from '../../components/common/WithData';
import { FileGallery } from '../../components/files/FileGallery';
import { LogRentButton } from '../../components/rent-logs/LogRentButton';
import { RecentLogs } from '../../components/rent-logs/RecentLogs';
import { useAction } from '../../hooks/useAction';
import { useTenancy } from '../../hooks/useTenancies';
import { removeTenancy } from '../../services/tenancies';
import { confirm } from '../../utils/confirm';
import type { ScreenProps } from '../../utils/routes';

/** The landlord's file on one tenancy, active or ended. */
export function TenancyRecord({ route }: ScreenProps<'TenancyRecord'>): ReactElement {
  return (
    <WithData title="Tenancy" query={useTenancy(route.params.tenancyId)}>
      {(tenancy) => <TenancyOverview tenancy={tenancy} />}
    </WithData>
  );
}

function TenancyOverview({ tenancy }: { tenancy: TenancyDetail }): ReactElement {
  const navigation = useNavigation();
  const remove = useAction({
    send: () => removeTenancy(tenancy.id),
    onDone: () => navigation.goBack(),
  });
  const { start_date, billing_start, end_date, ended_at } = tenancy;

  const openInvoices = (): void =>
    navigation.navigate('Invoices', {
      propertyId: tenancy.property_id,
      unitId: tenancy.unit_id,
      tenancyId: tenancy.id,
    });

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: 'Remove this tenancy?',
      message: `The details and documents of ${tenancy.tenant_name} go for good, as if never entered.`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (sure) await remove.run();
  }

  return (
    <PushedScreen
      title={tenancy.tenant_name}
      actions={[
        {
          icon: 'create-outline',
          label: 'Edit tenant',
          onPress: () => navigation.navigate('TenantEditor', { tenancyId: tenancy.id }),
        },
      ]}
      footer={<LogRentButton tenancyId={tenancy.id} />}>
      <WithAside
        aside={
          <StatusPill label={ended_at ? 'Ended' : 'Active'} tone={ended_at ? 'muted' : 'good'} />
        }>
        <AppText tone="muted">
          {tenancy.unit_name} · {tenancy.property_name}
        </AppText>
      </WithAside>
      <FactList
        facts={{
          Phone: tenancy.tenant_phone,
          Email: tenancy.tenant_email,
          'ID note': tenancy.id_note,
          'Start date': formatDay(start_date),
          'Billed from': billing_start && formatDay(billing_start),
          'Lease end': end_date && formatDay(end_date),
          'Last day charged': ended_at && formatDay(ended_at),
          'Tenant’s app': tenancy.tenant_user_id ? 'Linked' : 'Not linked',
        }}
      />
      <FileGallery parent_type="tenancy" parent_id={tenancy.id} />
      <RecentLogs tenancyId={tenancy.id} link={{ label: 'Invoices', onPress: openInvoices }} />
      {!tenancy.recorded_through && !tenancy.tenant_user_id && (
        <PillButton
          variant="dangerLink"
          label="Entered by mistake? Remove it"
          busy={remove.busy}
          onPress={askToRemove}
        />
      )}
    </PushedScreen>
  );
}
