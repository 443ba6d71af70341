import type { Property, PropertyWithUnits } from '@landlord-tenant/domain';
import { useQuery, useQueryClient, type DataTag, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchProperties, fetchProperty } from '../services/properties';

/** Enough for most landlords to have everything at hand offline, without costing the rest. */
const FETCHED_AHEAD = 5;

export const PROPERTIES_KEY = ['properties', 'list'];

interface PropertyQuery {
  queryKey: DataTag<string[], PropertyWithUnits, Error>;
  queryFn: () => Promise<PropertyWithUnits>;
}

export function propertyQuery(id: string): PropertyQuery {
  const queryKey = ['properties', id] as PropertyQuery['queryKey'];
  return { queryKey, queryFn: () => fetchProperty(id) };
}

export function useProperties(): UseQueryResult<Property[]> {
  const queries = useQueryClient();
  const list = useQuery({ queryKey: PROPERTIES_KEY, queryFn: fetchProperties });
  useEffect(() => {
    for (const { id } of list.data?.slice(0, FETCHED_AHEAD) ?? []) {
      void queries.prefetchQuery(propertyQuery(id));
    }
  }, [list.data, queries]);
  return list;
}

/** A property with all its units: the one source for every structuring screen. */
export function useProperty(id: string): UseQueryResult<PropertyWithUnits> {
  return useQuery(propertyQuery(id));
}

/** Holds a property's stored copy in memory, ready to open. It fetches and redraws nothing. */
export function useStoredProperty(id: string): void {
  useQuery({ ...propertyQuery(id), enabled: false, notifyOnChangeProps: [] });
}
