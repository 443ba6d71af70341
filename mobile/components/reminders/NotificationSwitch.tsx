import type { ReactElement } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useMayNotify } from '../../hooks/usePushes';
import { changeProfile } from '../../services/accounts';
import { offerSettings } from '../../utils/offerSettings';
import { MenuRow } from '../common/MenuRow';
import { SwitchRow } from '../common/SwitchRow';

const TAB_ONLY = 'Reminders appear only in the Reminders tab.';

/** Rows for the menu card of Profile. */
export function NotificationSwitch(): ReactElement {
  const wanted = useSession().profile.notifications_enabled;
  const isBlocked = useMayNotify() === false && wanted;
  const change = useAction({
    send: (notifications_enabled: boolean) => changeProfile({ notifications_enabled }),
    refresh: [],
  });
  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label="Notifications"
        detail={wanted ? undefined : TAB_ONLY}
        value={change.busy ? !wanted : wanted}
        onChange={(on) => void change.run(on)}
      />
      {isBlocked && (
        <MenuRow
          chevron
          icon="warning-outline"
          label="Blocked in your phone’s settings"
          detail={TAB_ONLY}
          onPress={() => void offerSettings('Notifications are blocked', TAB_ONLY)}
        />
      )}
    </>
  );
}
