import {
  describeRent,
  formatDay,
  formatMoneyBriefly,
  rentOf,
  type RentChangePreview,
} from '@landlord-tenant/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

export const RentChangeRow = memo(function RentChangeRow({
  name,
  preview: { before, after, takesHoldOn, overtakenOn },
}: {
  name: string;
  preview: RentChangePreview;
}): ReactElement {
  const sameBasis =
    before.rent_type === after.rent_type &&
    before.period === after.period &&
    before.meter_rate === after.meter_rate;
  const old = sameBasis
    ? formatMoneyBriefly(rentOf(before), before.currency)
    : describeRent(before);
  return (
    <View accessible className="border-t border-line py-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label" className="shrink">
          {name}
        </AppText>
        <AppText variant="detail" tone="muted">
          {takesHoldOn ? formatDay(takesHoldOn) : 'Next tenancy'}
        </AppText>
      </View>
      <AppText variant="detail" tone="muted">
        {old} → <AppText variant="label">{describeRent(after)}</AppText>
      </AppText>
      {overtakenOn && (
        <AppText variant="caption" tone="warn">
          Until {formatDay(overtakenOn)}, when its next change of rent starts.
        </AppText>
      )}
    </View>
  );
});
