import { View } from 'react-native';

import { Button } from './button';
import { ScrollBody } from './scrolling';
import { Sheet } from './sheet';
import { Text } from './text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onAnswer,
}: ConfirmOptions & { onAnswer(isConfirmed: boolean): void }) {
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <ScrollBody>
        <Text>{message}</Text>
        <View className="gap-2">
          <Button
            variant={isDestructive ? 'danger' : 'solid'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button variant="outline" label={cancelLabel} onPress={() => onAnswer(false)} />
        </View>
      </ScrollBody>
    </Sheet>
  );
}
