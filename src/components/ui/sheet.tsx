import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { SectionHeading } from './section';

const TOP_MARGIN = 24;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Keeps the height constant while a search changes the content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. The Android back button closes it. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1 bg-scrim/50"
      >
        <View className="flex-1 justify-end" style={{ paddingTop: insets.top + TOP_MARGIN }}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0"
          />
          <View
            className={`w-full max-w-xl shrink self-center rounded-t-2xl border-t border-line bg-background ${isFullHeight ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="pl-4 pr-1 pt-2">
              <SectionHeading
                title={title}
                action={<IconButton icon={X} label="Close" onPress={onClose} />}
              />
            </View>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
