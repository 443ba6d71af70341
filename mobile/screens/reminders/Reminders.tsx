import {
  REMINDER_HORIZON_DAYS,
  type NotificationRecord,
  type Reminder,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { BlankSlate } from '../../components/common/BlankSlate';
import { QueryView } from '../../components/common/QueryView';
import { TabScreen } from '../../components/common/TabScreen';
import { NoticeList } from '../../components/reminders/NoticeList';
import { useAction } from '../../hooks/useAction';
import { useOpenNotice } from '../../hooks/useOpenNotice';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { HISTORY_KEY, useNotificationHistory, useReminders } from '../../hooks/useReminders';
import { useRole } from '../../hooks/useRole';
import { markRead } from '../../services/reminders';

export function Reminders(): ReactElement {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const role = useRole();
  const coming = useReminders(role);
  const history = useNotificationHistory(role);
  const openNotice = useOpenNotice();
  const markAll = useAction({ send: () => markRead({ role }), refresh: [HISTORY_KEY] });
  useRefreshOnFocus('reminders');

  function openReminder(reminder: Reminder): void {
    const { kind, tenancy_id, day } = reminder;
    if (kind !== 'rent_due') return void openNotice(reminder);
    navigation.navigate('LogEditor', { tenancyId: tenancy_id, periodStart: day });
  }

  function openNotification(notification: NotificationRecord): void {
    void openNotice(notification);
    if (notification.read) return;
    markRead({ ids: [notification.id] }).then(
      () => queries.invalidateQueries({ queryKey: HISTORY_KEY }),
      // Offline it stays marked as new, which needs no message.
      () => undefined
    );
  }

  return (
    <TabScreen
      title="Reminders"
      subtitle={`The next ${REMINDER_HORIZON_DAYS} days, and what has happened`}
      scroll={false}>
      <QueryView query={coming}>
        {(reminders) =>
          reminders.length === 0 && history.data?.length === 0 ? (
            <BlankSlate
              icon="notifications-outline"
              title="Nothing is due"
              message="Due rent, logs waiting for review and ending leases will appear here."
            />
          ) : (
            <NoticeList
              reminders={reminders}
              history={history.data ?? []}
              onOpenReminder={openReminder}
              onOpenNotification={openNotification}
              onMarkAllRead={() => void markAll.run()}
              onEndReached={history.loadMore}
              footer={<QueryView query={history}>{() => null}</QueryView>}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
