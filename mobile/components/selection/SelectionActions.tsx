import {
  UNIT_TYPES,
  type PropertyWithUnits,
  type Unit,
  type UnitType,
} from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useBackKey } from '../../hooks/useBackKey';
import { useUndoableWrites } from '../../hooks/useUndoableWrites';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { choicesOf, nameUnits } from '../../utils/wording';
import { ActionBar } from '../common/ActionBar';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { MenuSheet } from '../common/MenuSheet';
import { PillButton } from '../common/PillButton';
import { RentChangeSheet } from '../terms/RentChangeSheet';
import { MoveToFloorSheet } from './MoveToFloorSheet';

const TYPE_CHOICES = choicesOf(UNIT_TYPES);

interface Props {
  property: PropertyWithUnits;
  units: readonly Unit[];
  onSelectAll: () => void;
  /** Ends the selection. */
  onDone: () => void;
}

/** The bottom bar during a selection, and the sheets that it opens. */
export function SelectionActions({ property, units, onSelectAll, onDone }: Props): ReactElement {
  const writes = useUnitWrites(property.id);
  const [open, setOpen] = useState<'menu' | 'rent' | 'floor' | 'type' | null>(null);
  const onClose = (): void => setOpen(null);
  useBackKey(onDone);

  const remove = useAction({ send: useUndoableWrites(property).remove, onDone });
  const retype = useAction({
    send: (type: UnitType) =>
      writes.edit({ units: units.map(({ id, version }) => ({ id, version, type })) }),
    onDone,
  });

  if (units.length === 0) {
    return <PillButton variant="outline" label="Select all" onPress={onSelectAll} />;
  }
  const subject = { property, units, onClose, onDone };
  return (
    <>
      <ActionBar>
        <PillButton
          variant="outline"
          label="More"
          busy={remove.busy || retype.busy}
          onPress={() => setOpen('menu')}
        />
        <PillButton label="Change rent" onPress={() => setOpen('rent')} />
      </ActionBar>
      {open === 'rent' && <RentChangeSheet {...subject} />}
      {open === 'floor' && <MoveToFloorSheet {...subject} />}
      {open === 'type' && (
        <ChoiceSheet
          title={`Change the type of ${nameUnits(units)}`}
          onClose={onClose}
          options={TYPE_CHOICES}
          onChange={retype.run}
        />
      )}
      {open === 'menu' && (
        <MenuSheet
          title={nameUnits(units)}
          onClose={onClose}
          items={[
            { icon: 'layers-outline', label: 'Move to a floor', onPress: () => setOpen('floor') },
            { icon: 'shapes-outline', label: 'Change type', onPress: () => setOpen('type') },
            {
              icon: 'trash-outline',
              label: 'Delete',
              danger: true,
              onPress: () => remove.run(units),
            },
          ]}
        />
      )}
    </>
  );
}
