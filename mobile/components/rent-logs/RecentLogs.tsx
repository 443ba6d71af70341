import { byPeriod } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTenancyLogs, useUnsentLogs } from '../../hooks/useRentLogs';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { QueryView } from '../common/QueryView';
import { SectionHeading } from '../common/SectionHeading';
import { LogCard, QueuedLogCard } from './LogCard';

const SHOWN = 3;

interface Props {
  tenancyId: string;
  /** Beside the heading. */
  link?: { label: string; onPress: () => void };
}

/** A section for any screen about one tenancy. */
export function RecentLogs({ tenancyId, link }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useTenancyLogs(tenancyId);
  const unsent = useUnsentLogs(query.data, tenancyId);
  const none = <AppText tone="muted">No rent has been logged yet.</AppText>;
  return (
    <View className="gap-2.5">
      <SectionHeading title="Rent logs" link={link} />
      {unsent.map((entry) => (
        <QueuedLogCard key={entry.id} entry={entry} />
      ))}
      <QueryView query={query} empty={unsent.length === 0 && none}>
        {(logs) => (
          <>
            {byPeriod(logs)
              .slice(0, SHOWN)
              .map((log) => (
                <LogCard key={log.id} log={log} />
              ))}
            {logs.length > SHOWN && (
              <PillButton
                variant="link"
                label={`See all ${logs.length} logs`}
                onPress={() => navigation.navigate('TenancyLogs', { tenancyId })}
              />
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}
