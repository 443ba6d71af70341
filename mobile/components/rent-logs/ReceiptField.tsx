import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { LogFormState } from '../../hooks/useLogForm';
import type { LogValues } from '../../utils/logForm';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { RoundButton } from '../common/RoundButton';
import { AddReceiptButton } from './AddReceiptButton';

/** The photo that goes with a log that is yet to be sent. */
export function ReceiptField({ form, values: { receipt } }: LogFormState): ReactElement {
  const set = (photo: LogValues['receipt']): void =>
    form.setValue('receipt', photo, { shouldDirty: true });
  if (!receipt) return <AddReceiptButton onChoose={set} />;
  return (
    <Card flush className="flex-row items-center gap-3 p-2">
      {'uri' in receipt ? (
        <Image aria-hidden source={{ uri: receipt.uri }} className="h-14 w-14 rounded-xl" />
      ) : (
        <Avatar icon="image-outline" size={56} />
      )}
      <AppText numberOfLines={2} className="flex-1">
        {receipt.name}
      </AppText>
      <RoundButton icon="close" label="Remove the receipt" onPress={() => set(null)} />
    </Card>
  );
}
