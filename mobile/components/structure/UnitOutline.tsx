import type { Unit } from '@landlord-tenant/domain';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { UnitView } from '../../services/unitView';
import { kinIn } from '../../utils/structure';
import { AppText } from '../common/AppText';
import { ComingSoonTile } from '../common/ComingSoonTile';
import { PLAIN_LIST } from '../common/plainList';
import { FloorHeading } from './FloorHeading';
import { buildingRows, groupByFloor, listRows, type OutlineRow } from './outline';
import { GroundLine, Roof } from './Roof';
import { TileLine } from './TileLine';
import { UnitRow } from './UnitRow';

const TILE_WIDTH = 86;
const WALLS_WIDTH = 2 * GUTTER + 12;

/** More than a screenful. Other rows, and those drawn ahead of scrolling, follow the first paint. */
const OPENING_ROWS = 30;

type RowRenderer = (info: { item: OutlineRow }) => ReactElement;

function rowRenderer(floorFrame: (first: boolean) => string): RowRenderer {
  return function renderRow({ item }) {
    if (item.kind === 'unit') return <UnitRow row={item} />;
    if (item.kind === 'tiles') return <TileLine row={item} />;
    return <FloorHeading floor={item.floor} className={floorFrame(item.first)} />;
  };
}

const RENDERERS: Record<UnitView, RowRenderer> = {
  list: rowRenderer(() => '-mr-2.5'),
  building: rowRenderer((first) => `border-x border-line pl-2.5 ${first ? '' : 'border-t'}`),
};

interface Props {
  view: UnitView;
  all: Unit[];
  shown: Unit[];
}

/** The shown units as a list or as the building. Only the rows on screen are drawn. */
export const UnitOutline = memo(function UnitOutline({ view, all, shown }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.floor((width - WALLS_WIDTH) / (TILE_WIDTH * fontScale)));
  const rows = useMemo(() => {
    const kin = kinIn({ units: all });
    const floors = groupByFloor(all, shown, kin);
    return view === 'list' ? listRows(floors) : buildingRows(floors, kin, columns);
  }, [all, shown, view, columns]);
  const [hasOpened, setHasOpened] = useState(false);
  const framed = view === 'building' && rows.length > 0;
  const startsBare = rows[0]?.kind !== 'floor';

  return (
    <FlashList
      key={view}
      {...PLAIN_LIST}
      data={hasOpened ? rows : rows.slice(0, OPENING_ROWS)}
      drawDistance={hasOpened ? undefined : 0}
      onLoad={() => setHasOpened(true)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={RENDERERS[view]}
      ListHeaderComponent={
        <>
          {framed && <Roof />}
          {startsBare && <View className={`h-2.5 ${framed ? 'border-x border-line' : ''}`} />}
        </>
      }
      ListEmptyComponent={
        <AppText tone="muted" className="py-8 text-center">
          No unit matches. Change the search or the filters.
        </AppText>
      }
      ListFooterComponent={
        <View className="gap-3">
          {framed ? <GroundLine /> : <View />}
          <ComingSoonTile feature="Reports" icon="bar-chart-outline" />
        </View>
      }
    />
  );
});
