import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** A hash takes 19 MB and one of the four threads that also compress replies and write files. */
const oneAtATime = pLimit(1);

export const hashPassword = (password: string): Promise<string> => oneAtATime(() => hash(password));

export const matchesPassword = (stored: string, password: string): Promise<boolean> =>
  oneAtATime(() => verify(stored, password));
