import { useEffect, useEffectEvent } from 'react';

const listeners: unknown[] = [];

export function useBackKey(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && listeners.at(-1) === listener) goBack();
    };
    listeners.push(listener);
    document.addEventListener('keyup', listener);
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      document.removeEventListener('keyup', listener);
    };
  }, []);
}
