import type { ReactElement } from 'react';
import { TabScreen } from '../../components/common/TabScreen';

export function MyUnit(): ReactElement {
  return <TabScreen title="My unit" />;
}
