import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/context/services-context';
import { useOwnLogs } from '@/context/session-context';
import { formatCount } from '@/lib/format';

/** The header does not scroll, so larger captions would leave little room for the body. */
const MAX_CAPTION_SCALE = 1.3;

function OfflineBanner() {
  const { unsyncedCount } = useOwnLogs();
  return (
    <View aria-live="polite" className="flex-row items-center gap-2 bg-warning-surface px-4 py-1.5">
      <Icon as={WifiOff} color="warning" size={14} />
      <Text variant="caption" tone="warning" maxFontSizeMultiplier={MAX_CAPTION_SCALE} className="flex-1">
        No connection.{' '}
        {unsyncedCount > 0 ? `${formatCount(unsyncedCount, 'change')} pending.` : 'You can still log games.'}
      </Text>
    </View>
  );
}

interface FrameProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A header and a body that stay clear of the status bar, the home indicator and the keyboard. */
export function ScreenFrame({
  title,
  subtitle,
  actions,
  children,
  isTab,
  onBack,
}: FrameProps & { isTab?: boolean; onBack?(): void }) {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const isOnline = useIsOnline();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} className="flex-1">
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
        <View
          className={`min-h-14 flex-row items-center border-b border-line pr-2 ${onBack ? 'py-1' : 'py-2 pl-4'}`}
        >
          {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
          <View className="flex-1">
            <Text role="heading" variant={onBack ? 'title' : 'display'} numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {!isOnline && <OfflineBanner />}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function StackFrame(props: FrameProps) {
  const navigation = useNavigation();
  return <ScreenFrame {...props} onBack={() => navigation.goBack()} />;
}
