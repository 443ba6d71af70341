import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { FieldFrame, inputBox, type FieldLook } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

interface Props extends FieldLook {
  text: string | null;
  onPress: () => void;
  onClear?: () => void;
  icon?: IconName;
  error?: string;
}

/** Looks like an input and opens a picker, such as a `ChoiceSheet`. */
export function PickerField({
  text,
  onPress,
  onClear,
  icon = 'chevron-down',
  ...frame
}: Props): ReactElement {
  const clearable = onClear && text !== null;
  return (
    <FieldFrame {...frame}>
      <View className={inputBox({ invalid: Boolean(frame.error) })}>
        <Pressable
          role="button"
          aria-label={`${frame.label}: ${text ?? 'not set'}`}
          onPress={() => onPress()}
          className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60">
          <AppText tone={text === null ? 'muted' : 'ink'} className="flex-1">
            {text ?? 'Choose'}
          </AppText>
          {!clearable && <Icon name={icon} size={18} />}
        </Pressable>
        {clearable && (
          <View className="-mx-3">
            <RoundButton
              icon="close-circle"
              tone="muted"
              label={`Clear ${frame.label}`}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
