/** For work that no request waits on: a failure is logged, and stops nothing else. */
export async function reportingFaults(task: string, work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    // Only the stack: a database error's other fields can quote the row that it was given.
    console.error(`${task} failed.`, error instanceof Error ? error.stack : error);
  }
}
