import type { Unit } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { standingOf } from '../../utils/structure';
import { AppText } from '../common/AppText';
import type { OutlineRow, TileBox } from './outline';
import { pressPropsFor, useOutline } from './OutlineContext';
import { Tick } from './Tick';

// Solid against dashed tells let from vacant without colour.
const TILE_FRAMES = {
  good: 'border-solid border-good-tint bg-good-tint',
  warn: 'border-dashed border-warn bg-page',
  muted: 'border-solid border-line bg-card',
};

function UnitTile({ unit }: { unit: Unit }): ReactElement {
  const outline = useOutline();
  const { label, tone } = standingOf(unit, outline.kin);
  const tenant = unit.tenancy?.tenant_name;
  const ticked = outline.ids?.has(unit.id);
  return (
    <Pressable
      {...pressPropsFor(unit, outline)}
      aria-label={[unit.label, tenant, label].filter(Boolean).join(', ')}
      className={`min-h-12 flex-1 justify-center rounded-lg border px-2 py-1 active:opacity-60 ${ticked ? 'border-solid border-brand bg-link-tint pr-6' : TILE_FRAMES[tone]}`}>
      <AppText variant="label" tone={tone} numberOfLines={2}>
        {unit.label}
      </AppText>
      <AppText variant="caption" tone={tone} numberOfLines={1}>
        {tenant ?? label}
      </AppText>
      {ticked && (
        <View className="absolute right-1">
          <Tick ticked size={16} />
        </View>
      )}
    </Pressable>
  );
}

function BoxTitle({ whole }: Pick<TileBox, 'whole'>): ReactElement {
  const outline = useOutline();
  const tenant = whole.tenancy?.tenant_name;
  return (
    <Pressable
      {...pressPropsFor(whole, outline)}
      className="min-h-11 flex-row items-center px-1 active:opacity-60">
      <AppText variant="detail" tone={tenant ? 'good' : 'muted'} className="flex-1">
        {`${whole.label} · ${tenant ? `let whole to ${tenant}` : 'in parts'}`}
      </AppText>
      {outline.ids?.has(whole.id) && <Tick ticked size={16} />}
    </Pressable>
  );
}

/** One line of a floor's tiles between the building's walls. */
export function TileLine({
  row: { units, box, last },
}: {
  row: OutlineRow & { kind: 'tiles' };
}): ReactElement {
  const tiles = units.length > 0 && (
    <View className="flex-row gap-1.5 pb-1.5">
      {units.map((unit, column) => (
        // By position, so that a recycled line keeps its tiles.
        <UnitTile key={column} unit={unit} />
      ))}
    </View>
  );
  return (
    <View className={`border-x border-line px-2.5 ${last ? 'pb-1' : ''}`}>
      {box ? (
        <View
          className={`border-x border-line bg-card px-1.5 ${box.opens ? 'rounded-t-xl border-t' : ''} ${box.closes ? 'mb-1.5 rounded-b-xl border-b' : ''}`}>
          {box.opens && <BoxTitle whole={box.whole} />}
          {tiles}
        </View>
      ) : (
        tiles
      )}
    </View>
  );
}
