import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './text';

export function ErrorText({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Field({ label, hint, error, accessory, children }: FieldProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      <ErrorText message={error} />
      {hint !== undefined && !error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
