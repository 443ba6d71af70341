import type { FileParent, FileRecord } from '@landlord-tenant/domain';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchCopy, fetchFiles } from '../services/files';

export const filesKey = ({ parent_type, parent_id }: FileParent): QueryKey => [
  'files',
  parent_type,
  parent_id,
];

export function useFiles(parent: FileParent): UseQueryResult<FileRecord[]> {
  return useQuery({ queryKey: filesKey(parent), queryFn: () => fetchFiles(parent) });
}

/** The uri that shows a stored photo. */
export function usePhoto(id: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['photos', id],
    queryFn: () => fetchCopy(id),
    // A stored file's bytes never change.
    staleTime: 'static',
    meta: { persist: false },
  });
}
