import { useRef, useState } from 'react';

interface AsyncAction {
  isRunning: boolean;
  runAction: (action: () => Promise<void>) => void;
}

/** Runs one action at a time, so that a double tap does not save twice. */
export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that shows `isRunning`.
  const isLocked = useRef(false);

  function runAction(action: () => Promise<void>): void {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isLocked.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
