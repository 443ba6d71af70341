import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { QuestionSheet } from '../components/common/QuestionSheet';
import { SheetOutlet } from '../components/common/SheetOutlet';
import { useOptionalSession } from '../contexts/SessionContext';
import { usePalette } from '../hooks/usePalette';
import { RoleChoice } from '../screens/account/RoleChoice';
import { Welcome } from '../screens/account/Welcome';
import { SignedInStack } from './SignedInStack';

function CurrentStage(): ReactElement {
  const session = useOptionalSession();
  if (!session) return <Welcome />;
  return session.profile.active_role ? <SignedInStack /> : <RoleChoice />;
}

export function AppNavigation(): ReactElement {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page]
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => 'Landlord Tenant' }}>
      <SheetOutlet>
        <CurrentStage />
      </SheetOutlet>
      <QuestionSheet />
    </NavigationContainer>
  );
}
