import type { ReactElement } from 'react';
import { TabScreen } from '../../components/common/TabScreen';

export function RentLogs(): ReactElement {
  return <TabScreen title="Rent logs" />;
}
