import { plural } from '@landlord-tenant/domain';
import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { GroundLine, Roof } from '../structure/Roof';
import type { PlanFloor } from './previewPlan';

const CELL_LOOKS = {
  existing: { frame: 'grow bg-line', tone: 'ink' },
  new: { frame: 'grow bg-link-tint', tone: 'link' },
  clash: { frame: 'grow bg-danger-tint', tone: 'danger' },
  gap: { frame: '', tone: 'muted' },
} as const;

/** A tall building shows this many floors at its top and at its foot, until asked for all. */
const FLOORS_AT_EACH_END = 4;

const FLOOR_NAME_WIDTH = 56;

const PlanFloorLine = memo(
  function PlanFloorLine({ floor }: { floor: PlanFloor }): ReactElement {
    const width = FLOOR_NAME_WIDTH * useWindowDimensions().fontScale;
    return (
      <View
        accessible
        className="flex-row items-center gap-1 border-x border-t border-line px-1.5 py-1">
        <AppText variant="caption" tone="muted" numberOfLines={2} style={{ width }}>
          {floor.label?.replace(/ floor$/, '') ?? 'No floor'}
        </AppText>
        <View className="flex-1 flex-row flex-wrap gap-1">
          {floor.cells.map(({ text, kind }, index) => (
            <View
              key={index}
              className={`max-w-full rounded-md px-1 py-0.5 ${CELL_LOOKS[kind].frame}`}>
              <AppText
                variant={kind === 'existing' ? 'caption' : 'badge'}
                tone={CELL_LOOKS[kind].tone}
                numberOfLines={1}
                className="text-center">
                {kind === 'clash' ? `! ${text}` : text}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    );
  },
  (before, after) => JSON.stringify(before) === JSON.stringify(after)
);

export const PlanPicture = memo(function PlanPicture({
  floors,
}: {
  floors: readonly PlanFloor[];
}): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const isShown = ({ cells }: PlanFloor, index: number): boolean =>
    expanded ||
    floors.length <= 2 * FLOORS_AT_EACH_END + 1 ||
    Math.min(index, floors.length - 1 - index) < FLOORS_AT_EACH_END ||
    cells.some(({ kind }) => kind === 'clash');
  const hidden = floors.filter((floor, index) => !isShown(floor, index));
  return (
    <View role="figure" aria-label="The building with its new units">
      <Roof height={14} />
      {floors.map((floor, index) => {
        if (isShown(floor, index)) return <PlanFloorLine key={floor.label} floor={floor} />;
        return (
          floor === hidden[0] && (
            <PillButton
              key="hidden"
              variant="link"
              label={`Show ${plural(hidden.length, 'more floor')}`}
              className="border-x border-t border-line"
              onPress={() => setExpanded(true)}
            />
          )
        );
      })}
      <GroundLine />
    </View>
  );
});
