import {
  capitalize,
  LOG_STATUSES,
  mayLogRent,
  unitWithProperty,
  type LogStatus,
  type TenancyDetail,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '../../components/common/BlankSlate';
import { Chip, ChipRow } from '../../components/common/Chip';
import { ChoiceSheet, type Choice } from '../../components/common/ChoiceSheet';
import { QueryView } from '../../components/common/QueryView';
import { TabScreen } from '../../components/common/TabScreen';
import { LogList } from '../../components/rent-logs/LogList';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useRoleLogs, useUnsentLogs } from '../../hooks/useRentLogs';
import { useRole } from '../../hooks/useRole';
import { useTenancies } from '../../hooks/useTenancies';

const WORDS = {
  landlord: {
    subtitle: 'Payments from your tenants',
    first: 'Log a payment, or review the ones that your tenants send.',
    noTenancy: 'Assign a tenant to a unit, then log their rent here.',
  },
  tenant: {
    subtitle: 'Your payments',
    first: 'Log a payment, and your landlord is asked to confirm it.',
    noTenancy: 'Link your unit with your landlord’s code, then log your rent here.',
  },
};

function choiceOf(tenancy: TenancyDetail): Choice<string> {
  const unit = unitWithProperty(tenancy);
  if (tenancy.role === 'tenant') return { value: tenancy.id, label: unit };
  const detail = tenancy.state === 'ended' ? `${unit} · Ended` : unit;
  return { value: tenancy.id, label: tenancy.tenant_name, detail };
}

export function RentLogs(): ReactElement {
  const navigation = useNavigation();
  const role = useRole();
  const [status, setStatus] = useState<LogStatus>();
  const [choosing, setChoosing] = useState(false);
  const logs = useRoleLogs(role, status);
  const unsent = useUnsentLogs(logs.data).filter((entry) => entry.role === role && !status);
  const tenancies = useTenancies({ role }).data ?? [];
  useRefreshOnFocus('rent-logs');

  const open = ['active', 'ended'].flatMap((state) =>
    tenancies.filter((tenancy) => tenancy.state === state && mayLogRent(role, tenancy.state))
  );
  const logRent = (tenancyId: string): void => navigation.navigate('LogEditor', { tenancyId });
  const [first, second] = open;
  const add = first && ((): void => (second ? setChoosing(true) : logRent(first.id)));

  const none = status ? (
    <BlankSlate
      icon="funnel-outline"
      title={`No ${status} logs`}
      action={{ label: 'Show all logs', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <BlankSlate
      icon="receipt-outline"
      title="No rent logged yet"
      message={add ? WORDS[role].first : WORDS[role].noTenancy}
      action={add && { label: 'Log rent', onPress: add }}
    />
  );

  return (
    <TabScreen
      title="Rent logs"
      subtitle={WORDS[role].subtitle}
      action={add && { icon: 'add', label: 'New log', onPress: add }}
      scroll={false}>
      <View className="px-6 pt-2">
        <ChipRow scroll label="Status">
          {[undefined, ...LOG_STATUSES].map((value) => (
            <Chip
              key={value ?? 'all'}
              label={capitalize(value ?? 'all')}
              selected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipRow>
      </View>
      {unsent.length > 0 || logs.data?.length ? (
        <LogList
          key={status}
          unsent={unsent}
          logs={logs.data ?? []}
          onEndReached={logs.loadMore}
          footer={<QueryView query={logs}>{() => null}</QueryView>}
        />
      ) : (
        <QueryView query={logs}>{() => none}</QueryView>
      )}
      {choosing && (
        <ChoiceSheet
          title="Log rent for"
          search={role === 'landlord' ? 'Tenant, unit or property' : undefined}
          options={open.map(choiceOf)}
          onChange={logRent}
          onClose={() => setChoosing(false)}
        />
      )}
    </TabScreen>
  );
}
