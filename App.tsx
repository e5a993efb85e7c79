import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootProviders } from './src/components/RootProviders';
import { ToastProvider } from './src/components/toasts/ToastProvider';
import { useSession } from './src/hooks/useSession';
import { SessionGate } from './src/navigation/SessionGate';
import type { PlatformServices } from './src/platform/types';
import type { AppStore } from './src/store/createAppStore';
import { useTheme } from './src/theme/ThemeContext';

interface Props {
  services: PlatformServices;
  store: AppStore;
}

export function App({ services, store }: Props): ReactNode {
  return (
    <RootProviders services={services} store={store}>
      <AppWindow />
    </RootProviders>
  );
}

function AppWindow(): ReactNode {
  const { colors, isDark } = useTheme();
  const { status } = useSession();
  return (
    <GestureHandlerRootView
      style={[styles.window, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <ToastProvider>
          {status !== 'restoring' && <SessionGate />}
        </ToastProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
