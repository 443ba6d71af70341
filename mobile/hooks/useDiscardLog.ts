import { useNavigation } from '@react-navigation/native';
import { useSession } from '../contexts/SessionContext';
import { dropQueuedLog, type QueuedLog } from '../services/logQueue';
import { confirm } from '../utils/confirm';

/** Asks, drops a refused log and leaves its screen. `beforeLeaving` can stand a leave guard down. */
export function useDiscardLog(): (log: QueuedLog, beforeLeaving?: () => void) => Promise<void> {
  const accountId = useSession().profile.id;
  const navigation = useNavigation();
  return async ({ id }, beforeLeaving) => {
    const sure = await confirm({
      title: 'Discard this log?',
      message: 'It was not saved, and this is the only copy.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (!sure) return;
    await dropQueuedLog(accountId, id);
    beforeLeaving?.();
    navigation.goBack();
  };
}
