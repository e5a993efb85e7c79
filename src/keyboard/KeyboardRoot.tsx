import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { RootProviders } from '../components/RootProviders';
import {
  ToastContext,
  type ToastContent,
} from '../components/toasts/ToastContext';
import { MaxFontScaleContext } from '../components/ui/AppText';
import type { PlatformServices } from '../platform/types';
import type { AppStore } from '../store/createAppStore';
import { KeyboardController } from './input/KeyboardController';
import { KeyboardContext } from './KeyboardContext';
import { KeyboardView } from './KeyboardView';
import { useKeyboardSettings } from './useKeyboardSettings';

/** The bars above the keys have fixed heights. `PanelHost` sets its own cap. */
const MAX_BAR_FONT_SCALE = 1.2;

interface Props {
  services: PlatformServices;
  store: AppStore;
}

export function KeyboardRoot({ services, store }: Props): ReactNode {
  return (
    <RootProviders services={services} store={store}>
      <KeyboardProvider services={services}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <KeyboardView />
        </MaxFontScaleContext>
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
