import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is one of a set of choices. Left out, it is a button. */
  selected?: boolean;
  icon?: IconName;
  /** Opens a sheet of choices: a button with a chevron, tinted when `selected`. */
  dropdown?: boolean;
}

export function Chip({ label, onPress, selected, icon, dropdown }: Props): ReactElement {
  const isChoice = selected !== undefined && !dropdown;
  const tone = selected ? 'link' : 'ink';
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isChoice ? selected : undefined}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-60">
      <View
        className={`min-h-9 flex-row items-center gap-1 rounded-full border px-3.5 ${selected ? 'border-brand bg-link-tint' : 'border-line bg-page'}`}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant={selected ? 'label' : 'detail'} tone={tone} className="shrink">
          {label}
        </AppText>
        {dropdown && <Icon name="chevron-down" size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}

interface RowProps {
  /** Names the group for a screen reader. */
  label: string;
  /** One line that scrolls out to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, scroll, children }: RowProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      className={scroll ? '-mx-6' : 'flex-row flex-wrap gap-x-2'}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-6">
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
