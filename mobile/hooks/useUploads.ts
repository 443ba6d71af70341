import type { FileParent } from '@landlord-tenant/domain';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type Mutation,
} from '@tanstack/react-query';
import { describeFailure, type Failure } from '../services/failure';
import { uploadFile } from '../services/files';
import type { LocalFile } from '../utils/localFile';
import { randomId } from '../utils/randomId';
import { showToast } from '../utils/toast';
import { filesKey } from './useFiles';

interface Upload {
  id: string;
  parent: FileParent;
  file: LocalFile;
}

export interface OpenUpload extends Upload {
  /** Null while it is on its way. */
  failure: Failure | null;
  retry: () => void;
  dismiss: () => void;
}

const UPLOADS = ['uploads'];

/** Uploads live in the account's query client, so they outlast the screen that starts them. */
function useSend(): (upload: Upload) => void {
  const queries = useQueryClient();
  return useMutation({
    mutationKey: UPLOADS,
    mutationFn: ({ id, parent, file }: Upload) => uploadFile(id, parent, file),
    // One at a time suits a poor connection, and keeps the files in the order chosen.
    scope: { id: 'uploads' },
    networkMode: 'always',
    gcTime: Infinity,
    onSuccess: (_, { parent }) => queries.invalidateQueries({ queryKey: filesKey(parent) }),
    onError(error, { file }) {
      const { code, message } = describeFailure(error);
      if (code === 'signed_out') return;
      showToast({ tone: 'danger', message: `${file.name} was not uploaded. ${message}` });
    },
  }).mutate;
}

export function useStartUpload(): (parent: FileParent, file: LocalFile) => void {
  const send = useSend();
  return (parent, file) => send({ id: randomId(), parent, file });
}

/** A unit's or a tenancy's uploads that are on their way, or have failed. */
export function useOpenUploads(parentId: string): OpenUpload[] {
  const mutations = useQueryClient().getMutationCache();
  const send = useSend();
  const tries = useMutationState({
    filters: { mutationKey: UPLOADS, predicate: ({ state }) => state.status !== 'success' },
    select: (mutation: Mutation) => ({
      mutation,
      upload: mutation.state.variables as Upload | undefined,
      error: mutation.state.error,
    }),
  });
  return tries.flatMap(({ mutation, upload, error }) => {
    if (upload?.parent.parent_id !== parentId) return [];
    const dismiss = (): void => mutations.remove(mutation);
    const retry = (): void => {
      dismiss();
      send(upload);
    };
    return { ...upload, failure: error && describeFailure(error), retry, dismiss };
  });
}
