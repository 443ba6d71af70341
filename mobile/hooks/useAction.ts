import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { describeFailure, type Failure } from '../services/failure';
import { randomId } from '../utils/randomId';
import { hideToast, showToast } from '../utils/toast';

/** An id for a new record, the same on every try until one succeeds. Give each of many a `slot`. */
export type NewId = (slot?: string | number) => string;

export interface ActionOptions<Input, Result> {
  send: (input: Input, newId: NewId) => Promise<Result>;
  onDone?: (result: Result, input: Input) => void;
  /** The queries to fetch again afterwards. Left out, all of them. */
  refresh?: QueryKey[];
  /** Return true if the screen has shown the failure, and no toast is needed. */
  onFailure?: (failure: Failure) => boolean;
}

interface Action<Input> {
  /** `retry` replaces what the toast's Retry does, which is to send the same input again. */
  run: (input: Input, retry?: () => void) => Promise<void>;
  busy: boolean;
}

/** A change on the server: one at a time, safe to retry, with its failure shown. */
export function useAction<Input = void, Result = unknown>({
  send,
  onDone,
  refresh,
  onFailure,
}: ActionOptions<Input, Result>): Action<Input> {
  const queries = useQueryClient();
  const [busy, setBusy] = useState(false);
  const tries = useRef({
    running: false,
    mounted: true,
    offersRetry: false,
    ids: new Map<unknown, string>(),
  });

  useEffect(() => {
    const state = tries.current;
    state.mounted = true;
    return () => {
      state.mounted = false;
      if (state.offersRetry) hideToast();
    };
  }, []);

  /** A slot that a try leaves out loses its id, since that record may then be deleted. */
  function idsForTry(): NewId {
    const earlier = tries.current.ids;
    const used = new Map<unknown, string>();
    return (slot) => {
      const id = used.get(slot) ?? earlier.get(slot) ?? randomId();
      tries.current.ids = used.set(slot, id);
      return id;
    };
  }

  async function run(input: Input, retry?: () => void): Promise<void> {
    const state = tries.current;
    if (state.running) return;
    if (state.offersRetry) hideToast();
    state.offersRetry = false;
    state.running = true;
    setBusy(true);
    let result: Result;
    try {
      result = await send(input, idsForTry());
    } catch (error) {
      const failure = describeFailure(error);
      // A conflict means that what is on screen is out of date.
      if (failure.status === 409) void queries.invalidateQueries();
      if (failure.code === 'signed_out' || (state.mounted && onFailure?.(failure))) return;
      state.offersRetry = failure.transient && state.mounted;
      const action = { label: 'Retry', onPress: retry ?? (() => void run(input)) };
      showToast({
        tone: 'danger',
        message: failure.message,
        action: state.offersRetry ? action : undefined,
      });
      return;
    } finally {
      state.running = false;
      setBusy(false);
    }
    state.ids.clear();
    for (const queryKey of refresh ?? [[]]) void queries.invalidateQueries({ queryKey });
    // Once the screen has gone, its next step (often going back) would act on another screen.
    if (state.mounted) onDone?.(result, input);
  }

  return { run, busy };
}
