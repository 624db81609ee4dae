import { useRef, useState } from 'react';

import { useToast } from './useToast';

export type PressAction = () => unknown;

/** Runs `action`, ignores further presses while its promise is pending, and shows a failure as a toast. */
export function usePressAction(action: PressAction): { isRunning: boolean; runAction: () => void } {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      setRunning(true);
      void result.catch(showError).finally(() => setRunning(false));
    } catch (error) {
      showError(error);
    }
  }

  return { isRunning, runAction };
}
