import { freeLabel, type DeletedItem } from '@landlord-tenant/domain';
import { deleteForGood } from '../services/deleted';
import { describeFailure } from '../services/failure';
import { fetchProperty, restoreProperty } from '../services/properties';
import { postUnitRestores } from '../services/units';
import { confirm } from '../utils/confirm';
import { showToast } from '../utils/toast';
import { countRecords } from '../utils/wording';
import { useAction } from './useAction';

/** Resolves to the name it came back under, or to null if the landlord declined another label. */
async function restoreItem({ id, name, place, property_id }: DeletedItem): Promise<string | null> {
  try {
    await (place ? postUnitRestores(property_id, { units: [{ id }] }) : restoreProperty(id));
    return name;
  } catch (error) {
    const failure = describeFailure(error);
    if (!place || failure.code !== 'label_taken') throw error;
    const label = freeLabel((await fetchProperty(property_id)).units, place);
    const sure = await confirm({
      title: 'That label is taken',
      message: failure.message,
      confirmLabel: `Restore as ${label}`,
    });
    if (!sure) return null;
    await postUnitRestores(property_id, { units: [{ id, label }] });
    return label;
  }
}

function askToDeleteForGood(item: DeletedItem): Promise<boolean> {
  return confirm({
    title: `Delete ${item.name} for good?`,
    message: `${countRecords(item)} go with it, for its former tenants too. This can’t be undone.`,
    confirmLabel: 'Delete for good',
    danger: true,
  });
}

export interface DeletedActions {
  restore: (item: DeletedItem) => void;
  deleteForGood: (item: DeletedItem) => void;
}

export function useDeletedActions(): DeletedActions {
  const restore = useAction({
    send: restoreItem,
    onDone: (name) => name && showToast({ message: `Restored ${name}.` }),
  });
  const purge = useAction({ send: deleteForGood });
  return {
    restore: (item) => void restore.run(item),
    deleteForGood: async (item) => (await askToDeleteForGood(item)) && purge.run(item),
  };
}
