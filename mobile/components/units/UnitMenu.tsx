import { duplicateUnit, Refusal, wholesFor, type Unit } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useUndoableWrites } from '../../hooks/useUndoableWrites';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { inOrder } from '../../utils/inOrder';
import { fullUnitName, kinIn } from '../../utils/structure';
import { showToast } from '../../utils/toast';
import { ChoiceSheet } from '../common/ChoiceSheet';
import type { MenuEntry } from '../common/MenuRow';
import { MenuSheet } from '../common/MenuSheet';
import type { UnitInProperty } from '../properties/WithProperty';

interface Props extends UnitInProperty {
  visible: boolean;
  onClose: () => void;
}

export function UnitMenu({ property, unit, visible, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const writes = useUnitWrites(property.id);
  const undoable = useUndoableWrites(property);
  const [wholes, setWholes] = useState<Unit[] | null>(null);
  const kin = kinIn(property);
  const whole = kin.wholeOf(unit);

  const duplicate = useAction({
    send: (_: void, newId) =>
      undoable.add({ units: duplicateUnit(undoable.beforeAdding.units, unit, inOrder(newId)) }),
    onDone: ([copy]) => copy && navigation.setParams({ unitId: copy.id }),
  });
  const setWhole = useAction({
    send: (parent_unit_id: string | null) =>
      writes.edit({ units: [{ id: unit.id, version: unit.version, parent_unit_id }] }),
  });
  const remove = useAction({
    async send() {
      await undoable.remove([unit]);
      // The screen no longer has a unit to show, and this menu is about to go with it.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function chooseWhole(): void {
    const fitting = wholesFor(unit, kin);
    if (fitting instanceof Refusal) showToast({ message: fitting.message, tone: 'link' });
    else setWholes(fitting);
  }

  const partEntry: MenuEntry = whole
    ? {
        icon: 'exit-outline',
        label: `Separate from ${whole.label}`,
        onPress: () => setWhole.run(null),
      }
    : { icon: 'enter-outline', label: 'Make it a part of another unit', onPress: chooseWhole };

  return (
    <>
      <MenuSheet
        title={unit.label}
        visible={visible}
        onClose={onClose}
        items={[
          { icon: 'copy-outline', label: 'Duplicate', onPress: duplicate.run },
          ...(unit.type === 'house' ? [] : [partEntry]),
          { icon: 'trash-outline', label: 'Delete unit', danger: true, onPress: remove.run },
        ]}
      />
      {wholes && (
        <ChoiceSheet
          title={`Make ${unit.label} a part of`}
          search={wholes.length > 8 ? 'Unit' : undefined}
          onClose={() => setWholes(null)}
          options={wholes.map((other) => ({
            value: other.id,
            label: fullUnitName(property, other),
          }))}
          onChange={setWhole.run}
        />
      )}
    </>
  );
}
