import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from '@/context/feedback-context';

/**
 * Asks before any navigation, including a back gesture or button, removes a screen with unsaved input.
 * Returns a function that disables the guard, to call before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: "What you entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
