import { Pressable, View } from 'react-native';

import { Text } from './text';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

export function Toast({ message, action, onDismiss }: ToastOptions & { onDismiss(): void }) {
  function handlePress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View role="alert" className="flex-row items-center rounded-lg bg-primary pl-4">
      <Text variant="caption" tone="on-primary" className="flex-1 py-3">
        {message}
      </Text>
      <Pressable
        role="button"
        onPress={handlePress}
        className="min-h-11 justify-center px-4 active:opacity-60"
      >
        <Text variant="emphasis" tone="on-primary">
          {action?.label ?? 'OK'}
        </Text>
      </Pressable>
    </View>
  );
}
