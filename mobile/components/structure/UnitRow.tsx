import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { UNIT_ICONS } from '../units/unitIcons';
import { UnitSummary } from '../units/UnitSummary';
import type { OutlineRow } from './outline';
import { pressPropsFor, useOutline } from './OutlineContext';
import { Tick } from './Tick';

/** One line of a floor's card. Each draws its own share of the card, so that rows can recycle. */
export function UnitRow({ row }: { row: OutlineRow & { kind: 'unit' } }): ReactElement {
  const outline = useOutline();
  const { ids, kin } = outline;
  const { unit, first, last, underWhole } = row;
  const whole = underWhole ? undefined : kin.wholeOf(unit);
  return (
    <View
      className={`border-x border-line bg-card px-3.5 ${first ? 'rounded-t-2xl border-t' : ''} ${last ? 'mb-2 rounded-b-2xl border-b' : ''}`}>
      <Pressable
        {...pressPropsFor(unit, outline)}
        className={`min-h-16 flex-row items-center gap-2.5 border-line py-2 active:opacity-60 ${first ? '' : 'border-t'}`}>
        {underWhole && <Icon name="return-down-forward" size={16} tone="muted" />}
        {ids ? (
          <View className="w-9 items-center">
            <Tick ticked={ids.has(unit.id)} />
          </View>
        ) : (
          <Avatar icon={UNIT_ICONS[unit.type]} />
        )}
        <UnitSummary unit={unit} kin={kin} place={whole?.label} />
      </Pressable>
    </View>
  );
}
