import type { NotificationRecord, Reminder } from '@landlord-tenant/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { dayOfTimestamp } from '../../utils/wording';
import { PillButton } from '../common/PillButton';
import { PLAIN_LIST } from '../common/plainList';
import { SectionHeading } from '../common/SectionHeading';
import { StatusPill } from '../common/StatusPill';
import { NoticeCard } from './NoticeCard';

type Kind = Reminder['kind'];

const SECTIONS: [Kind, string][] = [
  ['review_pending', 'Pending reviews'],
  ['rent_due', 'Rent due'],
  ['lease_ending', 'Leases ending'],
];

/** So that a large building's due periods don't bury what comes after them. */
const SHOWN_AT_FIRST = 4;

type Row = { key: string } & (
  | { type: 'heading'; title: string; offersMarking?: boolean }
  | { type: 'more'; kind: Kind; count: number }
  | { type: 'reminder'; reminder: Reminder }
  | { type: 'notification'; notification: NotificationRecord }
);

interface Props {
  reminders: readonly Reminder[];
  history: readonly NotificationRecord[];
  onOpenReminder: (reminder: Reminder) => void;
  onOpenNotification: (notification: NotificationRecord) => void;
  onMarkAllRead: () => void;
  onEndReached: () => void;
  footer: ReactElement;
}

function rowsOf({ reminders, history }: Props, unfolded: readonly Kind[]): Row[] {
  const rows: Row[] = [];
  for (const [kind, title] of SECTIONS) {
    const all = reminders.filter((reminder) => reminder.kind === kind);
    const shown = unfolded.includes(kind) ? all : all.slice(0, SHOWN_AT_FIRST);
    if (all.length > 0) rows.push({ key: kind, type: 'heading', title });
    for (const reminder of shown) rows.push({ key: reminder.key, type: 'reminder', reminder });
    if (shown.length < all.length) {
      rows.push({ key: `more:${kind}`, type: 'more', kind, count: all.length });
    }
  }
  if (history.length > 0) {
    const offersMarking = history.some(({ read }) => !read);
    rows.push({ key: 'history', type: 'heading', title: 'History', offersMarking });
  }
  for (const notification of history) {
    rows.push({ key: notification.id, type: 'notification', notification });
  }
  return rows;
}

/** What waits for the reader, then all that they have been told. */
export function NoticeList(props: Props): ReactElement {
  const [unfolded, setUnfolded] = useState<Kind[]>([]);

  function contentOf(row: Row): ReactElement {
    switch (row.type) {
      case 'heading': {
        const link = { label: 'Mark all read', onPress: props.onMarkAllRead };
        return (
          <View className="-mb-2 min-h-11 justify-center">
            <SectionHeading title={row.title} link={row.offersMarking ? link : undefined} />
          </View>
        );
      }
      case 'more':
        return (
          <PillButton
            variant="link"
            label={`Show all ${row.count}`}
            onPress={() => setUnfolded([...unfolded, row.kind])}
          />
        );
      case 'reminder': {
        const { kind, title, body } = row.reminder;
        return (
          <NoticeCard
            {...{ kind, title, body }}
            onPress={() => props.onOpenReminder(row.reminder)}
          />
        );
      }
      case 'notification': {
        const { kind, title, body, read, created_at } = row.notification;
        return (
          <NoticeCard
            {...{ kind, title, body }}
            caption={dayOfTimestamp(created_at)}
            pill={!read && <StatusPill tone="link" label="New" />}
            onPress={() => props.onOpenNotification(row.notification)}
          />
        );
      }
    }
  }

  return (
    <FlashList
      {...PLAIN_LIST}
      data={rowsOf(props, unfolded)}
      renderItem={({ item }) => <View className="pb-2.5">{contentOf(item)}</View>}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
      onEndReached={props.onEndReached}
      ListFooterComponent={props.footer}
    />
  );
}
