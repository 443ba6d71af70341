import type { NotificationKind } from '@landlord-tenant/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';

const ICONS: Record<NotificationKind, IconName> = {
  log_created: 'receipt-outline',
  log_confirmed: 'checkmark-circle-outline',
  log_rejected: 'close-circle-outline',
  review_pending: 'hourglass-outline',
  invoice_issued: 'document-text-outline',
  rent_due: 'calendar-outline',
  lease_ending: 'flag-outline',
  linked: 'link-outline',
};

interface Props {
  kind: NotificationKind;
  title: string;
  body: string;
  caption?: string;
  pill?: ReactNode;
  onPress: () => void;
}

export function NoticeCard({ kind, title, body, caption, pill, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <Avatar icon={ICONS[kind]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong" className="shrink">
            {title}
          </AppText>
          {pill}
        </View>
        <AppText variant="detail">{body}</AppText>
        {caption ? (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}
