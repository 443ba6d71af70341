import { useRef } from 'react';
import { describeFailure } from '../services/failure';

type WithVersion = <Result>(send: (version: number) => Promise<Result>) => Promise<Result>;

/**
 * Sends an edit with the version that the form was filled from, even if a newer one has arrived
 * since. Once the server has refused that as stale, saving again uses the newest.
 */
export function useReadVersion(newest: number): WithVersion {
  const readAt = useRef<number | null>(newest);
  return (send) =>
    send(readAt.current ?? newest).catch((error: unknown) => {
      if (describeFailure(error).code === 'stale') readAt.current = null;
      throw error;
    });
}
