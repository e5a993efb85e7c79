import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useDeviceSetting } from '../hooks/useDeviceSettings';
import { PlatformContext } from '../platform/PlatformContext';
import type { PlatformServices } from '../platform/types';
import type { AppStore } from '../store/createAppStore';
import { AppearanceProvider } from '../theme/ThemeContext';

interface Props {
  services: PlatformServices;
  store: AppStore;
  children: ReactNode;
}

/** The contexts that the app and the keyboard share. */
export function RootProviders({ services, store, children }: Props): ReactNode {
  return (
    <Provider store={store}>
      <PlatformContext value={services}>
        <StoredAppearanceProvider>{children}</StoredAppearanceProvider>
      </PlatformContext>
    </Provider>
  );
}

function StoredAppearanceProvider({
  children,
}: Pick<Props, 'children'>): ReactNode {
  const appearance = useDeviceSetting('appearance');
  return (
    <AppearanceProvider appearance={appearance}>{children}</AppearanceProvider>
  );
}
