import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackKey } from '../../hooks/useBackKey';
import { confirmDiscard } from '../../utils/confirm';
import { hideToast } from '../../utils/toast';
import { AboveKeyboard } from './AboveKeyboard';
import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import type { BodyProps } from './ScreenBody';
import { SheetPortal } from './SheetOutlet';

const RISE = { distance: 48, duration: 180 };

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Leave out if the sheet is mounted only while it is open. */
  visible?: boolean;
}

interface Props extends SheetProps, BodyProps {
  footer?: ReactNode;
  /** Asks before closing. */
  dirty?: boolean;
}

export function Sheet({ visible = true, ...props }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  dirty,
  scroll = true,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(RISE.distance));
  useEffect(() => {
    Animated.timing(offset, { toValue: 0, duration: RISE.duration, useNativeDriver: true }).start();
  }, [offset]);

  const close = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  useBackKey(close);

  return (
    <View className="flex-1 bg-scrim">
      <ClearTheWay />
      <AboveKeyboard>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          className="grow"
          style={{ height: top + 24 }}
        />
        <Animated.View style={{ flexShrink: 1, transform: [{ translateY: offset }] }}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={close}
            className="shrink rounded-t-3xl bg-page"
            style={{ paddingBottom: bottom + 12 }}>
            <View className="flex-row items-center gap-2 pb-1 pl-6 pr-3 pt-3">
              <AppText role="heading" variant="title" numberOfLines={3} className="flex-1">
                {title}
              </AppText>
              <RoundButton icon="close" label="Close" onPress={close} />
            </View>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3.5 px-6 pb-3">
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? (
              <View className="px-6 pt-2">
                <ActionBar>{footer}</ActionBar>
              </View>
            ) : null}
          </View>
        </Animated.View>
      </AboveKeyboard>
    </View>
  );
}

/**
 * Puts away the keyboard, and any toast that would cover the sheet's question. It comes first in the
 * sheet, so that it runs before any field of the sheet takes the focus.
 */
function ClearTheWay(): null {
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);
  return null;
}
