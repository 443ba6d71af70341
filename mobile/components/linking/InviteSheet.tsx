import { unitWithProperty, type Invite, type TenancyDetail } from '@landlord-tenant/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { createInvite } from '../../services/invites';
import { shareText } from '../../utils/shareText';
import { showToast } from '../../utils/toast';
import { dayOfTimestamp } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { WithAside } from '../common/WithAside';

interface Props {
  tenancy: TenancyDetail;
  invite: Invite;
  onRegenerate: (invite: Invite) => void;
  onClose: () => void;
}

export function InviteSheet({ tenancy, invite, onRegenerate, onClose }: Props): ReactElement {
  const expiry = dayOfTimestamp(invite.expires_at);
  const invitation =
    `Your code for ${unitWithProperty(tenancy)} is ${invite.code}. In the Landlord Tenant app, ` +
    `choose “I rent”, then “Link unit”. It expires on ${expiry}.`;
  const regenerate = useAction({
    send: (_: void, newId) => createInvite({ id: newId(), tenancy_id: tenancy.id }),
    onDone: (fresh) => onRegenerate(fresh),
    refresh: [],
  });

  async function copy(): Promise<void> {
    await setStringAsync(invite.code);
    showToast({ message: 'Code copied.' });
  }

  return (
    <Sheet
      title="Invite code"
      onClose={onClose}
      footer={
        <>
          <PillButton variant="outline" icon="copy-outline" label="Copy" onPress={copy} />
          <PillButton icon="share-outline" label="Share" onPress={() => shareText(invitation)} />
        </>
      }>
      <AppText tone="muted">
        {tenancy.tenant_name} enters this code to link to {unitWithProperty(tenancy)}.
      </AppText>
      <View className="items-center gap-1 rounded-2xl bg-link-tint px-3 py-5">
        <AppText
          selectable
          variant="display"
          tone="link"
          maxFontSizeMultiplier={1.1}
          className="tracking-[4px]">
          {invite.code}
        </AppText>
        <AppText variant="detail" tone="muted" className="text-center">
          Works once · expires on {expiry}
        </AppText>
      </View>
      <WithAside
        aside={
          <PillButton
            variant="link"
            icon="refresh"
            label="Regenerate"
            busy={regenerate.busy}
            onPress={regenerate.run}
          />
        }>
        <AppText variant="detail" tone="muted">
          A new code cancels this one.
        </AppText>
      </WithAside>
    </Sheet>
  );
}
