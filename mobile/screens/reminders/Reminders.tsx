import type { ReactElement } from 'react';
import { TabScreen } from '../../components/common/TabScreen';

export function Reminders(): ReactElement {
  return <TabScreen title="Reminders" />;
}
