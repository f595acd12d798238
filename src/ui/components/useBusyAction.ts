import { useRef, useState } from 'react';

/**
 * Wraps a press handler. While the promise that `action` returned is pending, `isBusy` is true
 * and `invokeAction` does nothing.
 */
export function useBusyAction(action: () => unknown, isForcedBusy = false) {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state update has rendered.
  const isPendingRef = useRef(false);

  function invokeAction() {
    if (isForcedBusy || isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isBusy: isForcedBusy || isPending, invokeAction };
}
