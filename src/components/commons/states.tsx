import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTransition, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getErrorCode } from '@/api/repositories/interfaces';
import { Button } from '@/components/ui/button';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/lib/error-messages';

import { LoadingRegion, RowsSkeleton } from './loading';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** Scrolls if large text makes it taller than its space. Within a scrolling parent, it takes its full height. */
export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-4 py-6"
    >
      <Icon as={icon} color="outline" size={40} />
      <Text variant="emphasis" className="max-w-full pt-1 text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" className="w-full max-w-72 text-center">
          {hint}
        </Text>
      )}
      {children && <View className="w-full max-w-64 gap-2 pt-2">{children}</View>}
    </ScrollView>
  );
}

export function ErrorState({
  error,
  onRetry,
  children,
}: {
  error: unknown;
  onRetry(): unknown;
  children?: ReactNode;
}) {
  const [isRetrying, startRetry] = useTransition();
  const content =
    getErrorCode(error) === 'offline'
      ? { icon: WifiOff, title: getErrorMessage(error), hint: 'This will load once you have a connection.' }
      : { icon: CircleAlert, title: "This didn't load", hint: getErrorMessage(error) };
  return (
    <EmptyState {...content}>
      <Button
        variant="outline"
        label="Try again"
        isLoading={isRetrying}
        onPress={() => startRetry(async () => void (await onRetry()))}
      />
      {children}
    </EmptyState>
  );
}

export interface AsyncStatus {
  error: unknown;
  refetch(): unknown;
}

export interface AsyncResult<Data> extends AsyncStatus {
  data: Data | undefined;
}

interface AsyncContentProps<Data> {
  result: AsyncResult<Data>;
  /** Shown while loading. */
  placeholder?: ReactNode;
  /** Offered below "Try again" after a failure. */
  errorAction?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders `children` whenever data exists, so that cached data outlasts a failed refetch. */
export function AsyncContent<Data>({
  result,
  placeholder = <RowsSkeleton />,
  errorAction,
  children,
}: AsyncContentProps<Data>) {
  if (result.data !== undefined) return children(result.data);
  if (!result.error) return placeholder;
  return (
    <ErrorState error={result.error} onRetry={result.refetch}>
      {errorAction}
    </ErrorState>
  );
}

interface InlineAsyncContentProps<Data> {
  result: AsyncResult<Data>;
  /** Names the content in the error line, for example "Comments". */
  subject: string;
  children(data: Data): ReactNode;
}

/** A compact `AsyncContent` for one section of a screen. */
export function InlineAsyncContent<Data>({ result, subject, children }: InlineAsyncContentProps<Data>) {
  if (result.data !== undefined) return children(result.data);
  if (!result.error) return <LoadingRegion className="h-11 rounded-lg bg-surface" />;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption" className="flex-1">
        {subject} didn’t load.
      </Text>
      <Button variant="link" label="Try again" onPress={result.refetch} />
    </View>
  );
}
