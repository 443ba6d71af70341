import { zodResolver } from '@hookform/resolvers/zod';
import { findFloor, floorTitle, renameFloor } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { confirm } from '../../utils/confirm';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { floorNameForm, type FloorSheetProps } from './floorForm';

export function RenameFloorSheet({ property, floor, onClose }: FloorSheetProps): ReactElement {
  const writes = useUnitWrites(property.id);
  const form = useForm({ resolver: zodResolver(floorNameForm), defaultValues: { name: floor } });
  const save = useSave(form, {
    send: ({ name }) => writes.edit(renameFloor(property, floor, name)),
    fieldFor: () => 'name',
    onDone: onClose,
  });

  async function rename(): Promise<void> {
    const other = findFloor(property, form.getValues('name')) ?? floor;
    const sure =
      other === floor ||
      (await confirm({
        title: `Merge into ${floorTitle(other)}?`,
        message: `There is already a floor called ${other}. The units of ${floorTitle(floor)} will join it.`,
        confirmLabel: 'Merge',
      }));
    if (sure) await save.submit();
  }

  return (
    <Sheet
      title={`Rename ${floorTitle(floor)}`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<PillButton label="Rename" busy={save.busy} onPress={rename} />}>
      <TextField
        control={form.control}
        name="name"
        label="Floor name"
        required
        autoFocus
        selectTextOnFocus
        onSubmitEditing={rename}
      />
    </Sheet>
  );
}
