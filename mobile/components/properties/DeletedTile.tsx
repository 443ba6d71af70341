import { plural, type DeletedItem } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DeletedActions } from '../../hooks/useDeletedActions';
import { dayOfTimestamp } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';

export function DeletedTile({
  item,
  restore,
  deleteForGood,
}: DeletedActions & { item: DeletedItem }): ReactElement {
  const what =
    item.kind === 'unit'
      ? `Unit in ${item.property_name}`
      : `Property with ${plural(item.unit_count, 'unit')}`;
  return (
    <Card flush className="mt-3 px-4 pt-3">
      <AppText variant="strong">{item.name}</AppText>
      <AppText variant="detail" tone="muted">
        {what} · deleted {dayOfTimestamp(item.deleted_at)}
      </AppText>
      <View
        role="group"
        aria-label={item.name}
        className="flex-row flex-wrap justify-between gap-x-3">
        <PillButton variant="link" label="Restore" onPress={() => restore(item)} />
        <PillButton
          variant="dangerLink"
          label="Delete for good"
          onPress={() => deleteForGood(item)}
        />
      </View>
    </Card>
  );
}
