import { hash, verify } from '@node-rs/argon2';

let queue: Promise<unknown> = Promise.resolve();

/** A hash takes 19 MB and one of the four threads that also compress replies and write files. */
function oneAtATime<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

export const hashPassword = (password: string): Promise<string> => oneAtATime(() => hash(password));

export const matchesPassword = (stored: string, password: string): Promise<boolean> =>
  oneAtATime(() => verify(stored, password));
