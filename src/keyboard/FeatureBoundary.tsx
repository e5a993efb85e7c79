import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useKeyboard, useKeyboardState } from './KeyboardContext';

/**
 * An uncaught error would end the process, and leave the user without a
 * keyboard. This returns to the keys instead.
 */
export function FeatureBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const keyboard = useKeyboard();
  const sessionId = useKeyboardState(state => state.sessionId);
  const returnToKeys = (): void => {
    keyboard.closePanel();
    keyboard.showNotice('Something went wrong. You can keep typing');
  };
  return (
    <ErrorBoundary
      fallback={null}
      resetKeys={[sessionId]}
      onError={returnToKeys}
    >
      {children}
    </ErrorBoundary>
  );
}
