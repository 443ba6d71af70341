import { deletedItemSchema, pageOf, type DeletedItem, type Page } from '@landlord-tenant/domain';
import { noReply, request } from './client';

const deletedPage = pageOf(deletedItemSchema);

export function fetchDeleted(cursor: string | undefined): Promise<Page<DeletedItem>> {
  return request(deletedPage, 'GET', '/deleted', { params: { cursor } });
}

export function deleteForGood({ kind, id }: DeletedItem): Promise<unknown> {
  return request(noReply, 'DELETE', `/deleted/${kind === 'unit' ? 'units' : 'properties'}/${id}`);
}
