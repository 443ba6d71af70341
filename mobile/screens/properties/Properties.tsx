import type { ReactElement } from 'react';
import { TabScreen } from '../../components/common/TabScreen';

export function Properties(): ReactElement {
  return <TabScreen title="Properties" />;
}
