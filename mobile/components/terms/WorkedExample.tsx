import {
  attempt,
  readTerms,
  Refusal,
  workedExample,
  type TypedTerms,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DEVICE_MARKS } from '../../utils/device';
import { AppText } from '../common/AppText';

/** What a period will cost under the terms at `name` in the surrounding form. */
export function WorkedExample({ name }: { name: string }): ReactElement | null {
  const typed: TypedTerms = useWatch({ name });
  const { terms } = readTerms({ ...typed, deposit: '' }, DEVICE_MARKS);
  const example = terms && attempt(() => workedExample(terms));
  if (!example || example instanceof Refusal) return null;
  return (
    <View aria-live="polite" className="rounded-xl bg-link-tint px-3.5 py-2.5">
      <AppText variant="detail" tone="muted">
        {example.caption}
      </AppText>
      <AppText variant="heading" tone="link">
        {example.sum}
      </AppText>
    </View>
  );
}
