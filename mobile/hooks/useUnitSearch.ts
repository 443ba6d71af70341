import { TEXT_LIMITS, tidy, type Page, type SearchHit } from '@landlord-tenant/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchUnits } from '../services/properties';

const TYPING_PAUSE_MS = 150;

interface UnitSearch {
  found: Page<SearchHit> | undefined;
  searching: boolean;
  failed: boolean;
}

/** Units and tenants across all properties. It asks the server only when typing pauses. */
export function useUnitSearch(typed: string): UnitSearch {
  const wanted = tidy(typed).slice(0, TEXT_LIMITS.search);
  const [asked, setAsked] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const { data, isFetching, isError } = useQuery({
    queryKey: ['search', asked],
    queryFn: () => searchUnits(asked),
    enabled: asked !== '',
    placeholderData: asked ? keepPreviousData : undefined,
    meta: { persist: false },
  });
  return { found: data, searching: asked !== wanted || isFetching, failed: isError };
}
