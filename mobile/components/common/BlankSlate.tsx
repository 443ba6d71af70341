import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import type { IconName } from './Icon';
import { PillButton } from './PillButton';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** Stands where content would be, and says what to do next. */
export function BlankSlate({ icon, title, message, action }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <Avatar icon={icon} size={80} />
      <AppText role="heading" variant="title" className="mt-2 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" className="text-center">
          {message}
        </AppText>
      ) : null}
      {action && <PillButton {...action} className="mt-3 min-w-44" />}
    </View>
  );
}
