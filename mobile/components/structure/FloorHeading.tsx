import { floorTitle } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';
import type { FloorGroup } from './outline';
import { useOutline } from './OutlineContext';
import { Tick } from './Tick';

export function FloorHeading({
  floor,
  className,
}: {
  floor: FloorGroup;
  className: string;
}): ReactElement {
  const { ids, toggle, openFloorMenu } = useOutline();
  const { label, units, counts } = floor;
  const name = floorTitle(label ?? 'No floor');
  const ticked = ids !== null && units.every(({ id }) => ids.has(id));
  return (
    <View className={`min-h-11 flex-row items-center ${className}`}>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-1.5">
        <AppText role="heading" variant="strong" className="shrink">
          {name}
        </AppText>
        {counts.unit_count > 0 && (
          <AppText variant="detail" tone="muted">
            {`${counts.occupied_count} of ${counts.unit_count} occupied`}
          </AppText>
        )}
      </View>
      {ids && (
        <Pressable
          role="checkbox"
          aria-label={`Select ${name}`}
          aria-checked={ticked}
          onPress={() => toggle(units)}
          className="h-11 w-11 items-center justify-center active:opacity-60">
          <Tick ticked={ticked} />
        </Pressable>
      )}
      {!ids && label !== null && (
        <RoundButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={`Actions for ${name}`}
          onPress={() => openFloorMenu(label)}
        />
      )}
    </View>
  );
}
