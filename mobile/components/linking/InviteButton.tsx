import type { Invite, Tenancy, TenancyDetail } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { createInvite, fetchInvite } from '../../services/invites';
import { fetchTenancy } from '../../services/tenancies';
import { PillButton } from '../common/PillButton';
import { InviteSheet } from './InviteSheet';

/** Shows the current code where there is one, since the tenant may have been sent it already. */
export function InviteButton({ tenancy }: { tenancy: Tenancy }): ReactElement {
  const [shown, setShown] = useState<{ invite: Invite; tenancy: TenancyDetail }>();
  const open = useAction({
    async send(_: void, newId) {
      const [current, named] = await Promise.all([
        fetchInvite(tenancy.id),
        fetchTenancy(tenancy.id),
      ]);
      const invite = current ?? (await createInvite({ id: newId(), tenancy_id: tenancy.id }));
      return { invite, tenancy: named };
    },
    onDone: (opened) => setShown(opened),
    refresh: [],
  });
  return (
    <>
      <PillButton variant="link" label="Generate invite code" busy={open.busy} onPress={open.run} />
      {shown && (
        <InviteSheet
          {...shown}
          onRegenerate={(invite) => setShown({ ...shown, invite })}
          onClose={() => setShown(undefined)}
        />
      )}
    </>
  );
}
