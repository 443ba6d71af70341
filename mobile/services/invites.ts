import {
  invitePreviewSchema,
  inviteSchema,
  pageOf,
  tenancyDetailSchema,
  type Invite,
  type InvitePreview,
  type NewInvite,
  type TenancyDetail,
} from '@landlord-tenant/domain';
import { request } from './client';

/** The tenancy's code that still works, if it has one. */
export async function fetchInvite(tenancy_id: string): Promise<Invite | undefined> {
  const page = await request(pageOf(inviteSchema), 'GET', '/invites', { params: { tenancy_id } });
  return page.items[0];
}

/** Voids the code before it. */
export function createInvite(data: NewInvite): Promise<Invite> {
  return request(inviteSchema, 'POST', '/invites', { data });
}

export function previewInvite(code: string): Promise<InvitePreview> {
  return request(invitePreviewSchema, 'POST', '/invites/preview', { data: { code } });
}

export function redeemInvite(code: string): Promise<TenancyDetail> {
  return request(tenancyDetailSchema, 'POST', '/invites/redeem', { data: { code } });
}
