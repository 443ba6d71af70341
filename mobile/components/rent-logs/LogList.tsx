import { monthName, type RentLog } from '@landlord-tenant/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { QueuedLog } from '../../services/logQueue';
import { AppText } from '../common/AppText';
import { PLAIN_LIST } from '../common/plainList';
import { LogCard, QueuedLogCard } from './LogCard';

type Row = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'log'; log: RentLog }
  | { type: 'queued'; entry: QueuedLog }
);

function rowsOf(unsent: readonly QueuedLog[], logs: readonly RentLog[]): Row[] {
  const rows: Row[] = [];
  let heading = '';
  const add = (title: string, row: Row): void => {
    if (title !== heading) rows.push({ key: title, type: 'heading', title });
    heading = title;
    rows.push(row);
  };
  for (const entry of unsent) add('On this device', { key: entry.id, type: 'queued', entry });
  for (const log of logs) {
    const month = `${monthName(log.period_start)} ${log.period_start.slice(0, 4)}`;
    add(month, { key: log.id, type: 'log', log });
  }
  return rows;
}

function renderRow({ item }: { item: Row }): ReactElement {
  return (
    <View className="pb-2.5">
      {item.type === 'heading' && (
        <AppText role="heading" variant="heading" className="pt-2">
          {item.title}
        </AppText>
      )}
      {item.type === 'log' && <LogCard named log={item.log} />}
      {item.type === 'queued' && <QueuedLogCard named entry={item.entry} />}
    </View>
  );
}

interface Props {
  unsent: readonly QueuedLog[];
  /** Latest period first. */
  logs: readonly RentLog[];
  onEndReached?: () => void;
  footer?: ReactElement;
}

/** Logs under the month that their period starts in, after those still to be sent. */
export function LogList({ unsent, logs, onEndReached, footer }: Props): ReactElement {
  return (
    <FlashList
      {...PLAIN_LIST}
      data={rowsOf(unsent, logs)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
      onEndReached={onEndReached}
      ListFooterComponent={footer}
    />
  );
}
