import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** A tab stays mounted, and without pushes would never learn what the other party has done. */
export function useRefreshOnFocus(subject: string): void {
  const queries = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queries.invalidateQueries({ queryKey: [subject] }, { cancelRefetch: false });
    }, [queries, subject])
  );
}
