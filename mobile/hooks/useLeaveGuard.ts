import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { confirmDiscard } from '../utils/confirm';

/** Asks before a screen with a changed form is left. After `useSave` succeeds, it does not ask. */
export function useLeaveGuard<Values extends FieldValues, Output>({
  subscribe,
}: UseFormReturn<Values, unknown, Output>): void {
  const navigation = useNavigation();
  useEffect(() => {
    // Followed outside rendering, since a save resets the form and leaves in the same tick.
    let changed = false;
    const stopFollowing = subscribe({
      formState: { isDirty: true },
      callback: ({ isDirty }) => {
        changed = isDirty ?? changed;
      },
    });
    const stopGuarding = navigation.addListener('beforeRemove', async (event) => {
      if (!changed) return;
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(event.data.action);
    });
    return () => {
      stopFollowing();
      stopGuarding();
    };
  }, [navigation, subscribe]);
}
