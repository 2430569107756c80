import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog, type ConfirmOptions } from '@/components/ui/confirm-dialog';
import { Toast, type ToastOptions } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/error-messages';

import { createRequiredContext } from './required-context';

const DISPLAY_DURATION_MS = 7000;
/** Clears the tab bar or a screen's footer. */
const OVERLAY_BOTTOM_OFFSET = 74;

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

interface Feedback {
  showToast(options: ToastOptions): void;
  showError(error: unknown): void;
  /** Shows `banner` above the toast, for the same duration. Undefined hides it. */
  setBanner(banner: ReactElement | undefined): void;
  /** Resolves to true if the user confirms. */
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
}

const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackContext');
export { useFeedback };

function useExpiringState<Value>() {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    if (value === undefined) return;
    const timer = setTimeout(() => setValue(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return [value, setValue] as const;
}

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useExpiringState<ToastOptions>();
  const [banner, setBanner] = useExpiringState<ReactElement>();
  const [confirmation, setConfirmation] = useState<{
    options: ConfirmOptions;
    resolve(isConfirmed: boolean): void;
  }>();

  const feedback = useMemo<Feedback>(() => {
    function showToast(options: ToastOptions): void {
      AccessibilityInfo.announceForAccessibility(options.message);
      Keyboard.dismiss();
      setToast(options);
    }
    return {
      showToast,
      showError: (error) => showToast({ message: getErrorMessage(error) }),
      setBanner,
      requestConfirmation: (options) => new Promise((resolve) => setConfirmation({ options, resolve })),
    };
  }, [setToast, setBanner]);

  function handleAnswer(isConfirmed: boolean): void {
    setConfirmation(undefined);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      <View
        className="absolute inset-x-3 gap-2"
        style={[styles.overlay, { bottom: insets.bottom + OVERLAY_BOTTOM_OFFSET }]}
      >
        {banner}
        {toast && <Toast {...toast} onDismiss={() => setToast(undefined)} />}
      </View>
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={handleAnswer} />}
    </FeedbackContext>
  );
}
