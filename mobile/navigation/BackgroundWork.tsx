import { useQueueSender } from '../hooks/useLogQueue';
import { usePushes } from '../hooks/usePushes';
import { usePrefetchLogForm } from '../hooks/useRentLogs';
import { useRole } from '../hooks/useRole';

/** What runs while anyone is signed in, whichever screen is open. */
export function BackgroundWork(): null {
  usePrefetchLogForm(useRole());
  useQueueSender();
  usePushes();
  return null;
}
