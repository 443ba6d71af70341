import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

export function LoadingCards({ className = '' }: { className?: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={`gap-3 ${className}`}>
      {[0, 1, 2].map((card) => (
        <Card key={card} className="gap-3">
          <View className="h-5 w-1/2 rounded-full bg-line" />
          <View className="h-3 w-3/4 rounded-full bg-line" />
          <View className="h-3 w-1/3 rounded-full bg-line" />
        </Card>
      ))}
    </View>
  );
}
