import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/common/CrashGuard';
import { ToastOutlet } from './components/common/ToastOutlet';
import { SessionProvider } from './contexts/SessionContext';
import { AppNavigation } from './navigation/AppNavigation';
import { restoreUnitView } from './services/unitView';

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({
    Nunito_400Regular,
    Nunito_700Bold,
    ...Ionicons.font,
  });
  useEffect(() => void restoreUnitView(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <View role="main" className="flex-1 bg-page web:overflow-clip">
          <CrashGuard>
            <SessionProvider>{(fontsLoaded || fontError) && <AppNavigation />}</SessionProvider>
          </CrashGuard>
          <ToastOutlet />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
