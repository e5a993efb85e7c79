import { useEffect, useState, type ReactNode } from 'react';
import { RootProviders } from '../components/RootProviders';
import type { PlatformServices } from '../platform/types';
import type { AppStore } from '../store/createAppStore';
import { KeyboardController } from './input/KeyboardController';
import { KeyboardContext } from './KeyboardContext';
import { KeyboardView } from './KeyboardView';
import { useKeyboardSettings } from './useKeyboardSettings';

interface Props {
  services: PlatformServices;
  store: AppStore;
}

export function KeyboardRoot({ services, store }: Props): ReactNode {
  return (
    <RootProviders services={services} store={store}>
      <KeyboardProvider services={services}>
        <KeyboardView />
      </KeyboardProvider>
    </RootProviders>
  );
}

function KeyboardProvider({
  services,
  children,
}: Pick<Props, 'services'> & { children: ReactNode }): ReactNode {
  const [keyboard] = useState(() => new KeyboardController(services));
  useEffect(() => keyboard.connect(), [keyboard]);
  useKeyboardSettings(keyboard);
  return <KeyboardContext value={keyboard}>{children}</KeyboardContext>;
}
