import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { RootProviders } from '../components/RootProviders';
import {
  ToastContext,
  type ToastContent,
} from '../components/toasts/ToastContext';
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
  // The keyboard has no toasts, so the components that it shares with the app use its status line.
  const showNotice = useCallback(
    ({ title }: ToastContent) => keyboard.showNotice(title),
    [keyboard],
  );
  return (
    <KeyboardContext value={keyboard}>
      <ToastContext value={showNotice}>{children}</ToastContext>
    </KeyboardContext>
  );
}
