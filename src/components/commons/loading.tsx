import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColors } from '@/components/ui/theme';

/** Later placeholders fade out, because the number of items is not known yet. */
const OPACITY_CLASSES = ['opacity-100', 'opacity-70', 'opacity-40'];

export function LoadingRegion({ className, children }: { className: string; children?: ReactNode }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={className}>
      {children}
    </View>
  );
}

export function Spinner() {
  return (
    <LoadingRegion className="grow items-center justify-center py-8">
      <ActivityIndicator aria-hidden color={useThemeColors().muted} />
    </LoadingRegion>
  );
}

function TextPlaceholder({ className }: { className: string }) {
  return <View className={`h-3 rounded-full bg-line ${className}`} />;
}

/** Stands in for a list of rows that fills the screen. */
export function RowsSkeleton() {
  return (
    <LoadingRegion className="flex-1 overflow-hidden px-4 pt-1">
      {OPACITY_CLASSES.map((opacityClass) => (
        <View
          key={opacityClass}
          className={`flex-row items-center gap-3 border-b border-line py-3 ${opacityClass}`}
        >
          <View className="h-9 w-10 rounded-lg bg-line" />
          <View className="flex-1 gap-2.5">
            <TextPlaceholder className="w-2/3" />
            <TextPlaceholder className="w-1/3" />
          </View>
        </View>
      ))}
    </LoadingRegion>
  );
}

/** Stands in for game cards. Its parent supplies the horizontal padding. */
export function CardsSkeleton({ cardCount = OPACITY_CLASSES.length }: { cardCount?: number }) {
  return (
    <LoadingRegion className="gap-3">
      {OPACITY_CLASSES.slice(0, cardCount).map((opacityClass) => (
        <View key={opacityClass} className={`gap-3 rounded-lg border border-line p-4 ${opacityClass}`}>
          <View className="flex-row justify-between">
            <TextPlaceholder className="w-10" />
            <TextPlaceholder className="w-24" />
          </View>
          {['w-1/2', 'w-2/5'].map((widthClass) => (
            <View key={widthClass} className="flex-row items-center gap-2.5">
              <View className="h-7 w-11 rounded-md bg-line" />
              <TextPlaceholder className={widthClass} />
            </View>
          ))}
          <TextPlaceholder className="w-3/5" />
        </View>
      ))}
    </LoadingRegion>
  );
}

/** Stands in for a screen that starts with one game card. */
export function GameScreenSkeleton() {
  return (
    <View className="px-4 pt-3">
      <CardsSkeleton cardCount={1} />
    </View>
  );
}
