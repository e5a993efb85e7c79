import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { KeyboardSetupStatus } from '../platform/inputMethod';
import { usePlatform } from '../platform/PlatformContext';

const POLL_INTERVAL_MS = 500;

/**
 * Null until the first answer. It polls because the system's keyboard picker
 * neither reports the choice nor pauses the Activity.
 */
export function useKeyboardSetupStatus(): KeyboardSetupStatus | null {
  const { inputMethod, foregroundStatus } = usePlatform();
  const [status, setStatus] = useState<KeyboardSetupStatus | null>(null);
  const [isForeground, setIsForeground] = useState(true);

  useEffect(
    () => foregroundStatus.subscribe(setIsForeground),
    [foregroundStatus],
  );

  useEffect(() => {
    async function refreshStatus(): Promise<void> {
      const latest = await inputMethod.getSetupStatus();
      setStatus(previous =>
        shallowEqual(previous, latest) ? previous : latest,
      );
    }
    if (isForeground) {
      void refreshStatus();
      const interval = setInterval(refreshStatus, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [inputMethod, isForeground]);

  return status;
}
