import { zodResolver } from '@hookform/resolvers/zod';
import {
  copyFloor,
  floorTitle,
  nextFloorName,
  plural,
  tidy,
  unitsOnFloor,
} from '@landlord-tenant/domain';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSave } from '../../hooks/useSave';
import { useUndoableWrites } from '../../hooks/useUndoableWrites';
import { inOrder } from '../../utils/inOrder';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { floorNameForm, type FloorSheetProps } from './floorForm';

const LABELS_SHOWN = 40;

export function CopyFloorSheet({
  property: latest,
  floor,
  onClose,
}: FloorSheetProps): ReactElement {
  const { add, beforeAdding: property } = useUndoableWrites(latest);
  const form = useForm({
    resolver: zodResolver(floorNameForm),
    defaultValues: { name: nextFloorName(property) },
  });
  const save = useSave(form, {
    send: ({ name }, newId) => add(copyFloor(property, { from: floor, to: name }, inOrder(newId))),
    onDone: onClose,
  });

  const to = tidy(useDeferredValue(useWatch({ control: form.control, name: 'name' })));
  const labels = useMemo(
    () =>
      to
        ? copyFloor(property, { from: floor, to }, inOrder(String)).units.map(({ label }) => label)
        : [],
    [property, floor, to]
  );

  return (
    <Sheet
      title={`Copy ${floorTitle(floor)}`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <PillButton
          label={`Copy ${plural(unitsOnFloor(property, floor).length, 'unit')}`}
          busy={save.busy}
          onPress={save.submit}
        />
      }>
      <TextField
        control={form.control}
        name="name"
        label="To the floor"
        required
        selectTextOnFocus
        hint="The copies get the same rent terms, and no tenants."
      />
      {labels.length > 0 && (
        <AppText
          variant="label"
          tone="link"
          className="overflow-hidden rounded-xl bg-link-tint px-3.5 py-2.5">
          {labels.slice(0, LABELS_SHOWN).join(', ')}
          {labels.length > LABELS_SHOWN && ` and ${labels.length - LABELS_SHOWN} more`}
        </AppText>
      )}
    </Sheet>
  );
}
