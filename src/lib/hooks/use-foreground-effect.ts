import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `effect` each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) runEffect();
      // iOS reports `inactive` for overlays such as Control Centre.
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    return () => subscription.remove();
  }, []);
}
