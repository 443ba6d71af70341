import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useLargeText } from '../../hooks/useLargeText';
import { hideToast, type ToastContent } from '../../utils/toast';
import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { RoundButton } from './RoundButton';

const LOOKS = {
  good: { icon: 'checkmark-circle', frame: 'border-good bg-good-tint' },
  link: { icon: 'information-circle', frame: 'border-link bg-link-tint' },
  danger: { icon: 'alert-circle', frame: 'border-danger bg-danger-tint' },
} as const;

/** Toasts float above the tab bar or the action bar, so that its buttons stay within reach. */
const BAR_CLEARANCE = { usual: 84, stacked: 168 };

function Notice({ message, tone = 'good', action }: ToastContent): ReactElement {
  return (
    <View
      role="status"
      className={`w-[92%] max-w-xl flex-row items-center gap-2 rounded-2xl border py-1 pl-3.5 pr-1 ${LOOKS[tone].frame}`}>
      <Icon name={LOOKS[tone].icon} size={22} tone={tone} />
      <AppText variant="label" className="flex-1 py-1.5">
        {message}
      </AppText>
      {action && (
        <PillButton
          variant="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
      <RoundButton icon="close" label="Dismiss" onPress={hideToast} />
    </View>
  );
}

const LAYOUTS: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <Notice {...props} />,
};

export function ToastOutlet(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const clearance = BAR_CLEARANCE[useLargeText() ? 'stacked' : 'usual'];
  // The library's own keyboard avoidance leaves out Android.
  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <AboveKeyboard>
        <View pointerEvents="box-none" className="flex-1">
          <ToastMessage
            config={LAYOUTS}
            position="bottom"
            avoidKeyboard={false}
            bottomOffset={bottom + clearance}
          />
        </View>
      </AboveKeyboard>
    </View>
  );
}
