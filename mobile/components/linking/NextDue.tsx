import {
  describeDue,
  formatDayRange,
  nextUnloggedPeriod,
  type TenancyDetail,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLedger, useTenancyLogs } from '../../hooks/useRentLogs';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { LogRentButton } from '../rent-logs/LogRentButton';

export function NextDue({ tenancy }: { tenancy: TenancyDetail }): ReactElement {
  const logs = useTenancyLogs(tenancy.id);
  const period = nextUnloggedPeriod(tenancy, useLedger(tenancy.id, logs.data));
  return (
    <QueryView query={logs}>
      {() =>
        period && (
          <Card className="gap-3">
            <View role="group" aria-label="Next due period">
              <AppText variant="detail" tone="muted">
                Next due period
              </AppText>
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <AppText variant="heading">{formatDayRange(period)}</AppText>
                <AppText variant="strong" tone="link" className="shrink">
                  {describeDue(period)}
                </AppText>
              </View>
            </View>
            <LogRentButton tenancyId={tenancy.id} />
          </Card>
        )
      }
    </QueryView>
  );
}
