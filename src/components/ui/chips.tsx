import { useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
}

export function Chip({ label, isSelected, onPress, role = 'radio', icon }: ChipProps) {
  const tone = isSelected ? 'on-primary' : 'body';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-2 ${isSelected ? 'border-primary bg-primary' : 'border-line bg-background'}`}
      >
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {icon && <Icon as={icon} color={tone} size={14} />}
      </View>
    </Pressable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single-choice row that scrolls to the screen's edges. Its parent must have `px-4`. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function scrollIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.x + layout.width <= windowWidth) return;
    scrollRef.current?.scrollTo({ x: layout.x + (layout.width - windowWidth) / 2, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label} className="-mx-4">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map((option) => (
          <View key={String(option.value)} onLayout={option.value === value ? scrollIntoView : undefined}>
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
