import type { ReactElement } from 'react';
import { showToast } from '../../utils/toast';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

export function ComingSoonTile({
  feature,
  icon,
}: {
  feature: string;
  icon: IconName;
}): ReactElement {
  return (
    <Card
      flush
      onPress={() => showToast({ message: `${feature}: coming soon.`, tone: 'link' })}
      className="min-h-11 flex-row items-center gap-2 px-4 py-2">
      <Icon name={icon} tone="muted" />
      <AppText variant="detail" tone="muted" className="flex-1">
        {feature} — coming soon
      </AppText>
    </Card>
  );
}
