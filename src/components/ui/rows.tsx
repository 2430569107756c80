import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Text, type Tone } from './text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60';
/** A 12-letter word still fits between a badge and a check mark on a 320 px screen. */
const MAX_TITLE_SCALE = 1.75;

interface RowContentProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Limits the title to two lines and the subtitle to one. */
  isCompact?: boolean;
}

function RowContent({ title, subtitle, tone, leading, value, isCompact }: RowContentProps) {
  return (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="grow basis-3/5">
          <Text
            variant="emphasis"
            tone={tone}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            numberOfLines={isCompact ? 2 : undefined}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={isCompact ? 1 : undefined}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && <Text variant="label">{value}</Text>}
      </View>
    </>
  );
}

/** A row that navigates. `actions` replace its chevron. */
export function LinkRow({
  onPress,
  actions,
  ...content
}: RowContentProps & { onPress(): void; actions?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1 border-b border-line">
      <Pressable role="button" onPress={() => onPress()} className={`flex-1 ${ROW_CLASSES}`}>
        <RowContent {...content} />
        {!actions && <Icon as={ChevronRight} color="muted" size={18} />}
      </Pressable>
      {actions}
    </View>
  );
}

export function CheckMark({ isChecked, isRound }: { isChecked: boolean; isRound?: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${isRound ? 'rounded-full' : 'rounded-md'} ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-background'}`}
    >
      {isChecked && <Icon as={Check} color="on-primary" size={16} />}
    </View>
  );
}

interface CheckRowProps extends RowContentProps {
  isChecked: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function CheckRow({ isChecked, onPress, role = 'checkbox', isDisabled, ...content }: CheckRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      className={`border-b border-line ${ROW_CLASSES}`}
    >
      <RowContent {...content} />
      <View className={isDisabled ? 'opacity-30' : 'opacity-100'}>
        <CheckMark isChecked={isChecked} isRound={role === 'radio'} />
      </View>
    </Pressable>
  );
}
