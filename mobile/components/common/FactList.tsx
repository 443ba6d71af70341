import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of labelled values. Those with no value are left out. */
export function FactList({
  facts,
}: {
  facts: Record<string, string | null | undefined>;
}): ReactElement {
  return (
    <Card className="gap-2.5">
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <View key={label} className="flex-row flex-wrap justify-between gap-x-4">
            <AppText tone="muted">{label}</AppText>
            <AppText selectable className="shrink">
              {value}
            </AppText>
          </View>
        ) : null
      )}
    </Card>
  );
}
