import { Cron } from 'croner';
import { reportingFaults } from './faults';
import { removeDiscarded } from './files/store';
import type { Services } from './http/context';
import { sweepReminders } from './reminders/sweep';

/** It is 09:00 in some zone at every quarter of an hour; the turns between retry a failed round. */
const EVERY_FIVE_MINUTES = '*/5 * * * *';

/** Starts the work that no request asks for. Returns what stops it, once the page in hand is done. */
export function startChores(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  let round = Promise.resolve();
  const run = async (): Promise<void> => {
    await reportingFaults('The reminder sweep', () => sweepReminders(services, stopping.signal));
    await removeDiscarded(services);
  };
  const job = new Cron(EVERY_FIVE_MINUTES, { protect: true }, () => (round = run()));
  void job.trigger();
  return () => {
    job.stop();
    stopping.abort();
    return round;
  };
}
