import { createButton } from '@gluestack-ui/core/button/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text, type Tone } from './text';
import { useThemeColors, type ColorName } from './theme';

/** Buttons share rows with titles and sit in fixed footers, where a larger label would displace the content. */
const MAX_LABEL_SCALE = 1.5;

const BaseButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon: View,
});

const getButtonClasses = tva({
  base: 'min-h-11 flex-row items-center justify-center gap-2 rounded-lg py-2 active:opacity-60',
  variants: {
    variant: {
      solid: 'bg-primary px-4',
      outline: 'border border-outline px-3',
      danger: 'bg-danger px-4',
      link: 'min-w-11 px-1',
    },
    isInactive: { true: 'opacity-50' },
  },
});

const VARIANT_TONES = {
  solid: 'on-primary',
  outline: 'strong',
  danger: 'on-primary',
  link: 'link',
} satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconComponent;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  accessibilityLabel,
  isLoading,
  isDisabled,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const tone = VARIANT_TONES[variant];
  return (
    <BaseButton
      aria-label={accessibilityLabel ?? label}
      isDisabled={isLoading || isDisabled}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, isInactive: isDisabled, class: className })}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon as={icon} color={tone} size={18} />
      )}
      <BaseButton.Text
        variant="emphasis"
        tone={tone}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="shrink text-center"
      >
        {label}
      </BaseButton.Text>
    </BaseButton>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  color?: ColorName;
  hasBadge?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'strong', hasBadge }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon as={icon} color={color} size={22} />
      {hasBadge && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-background bg-danger" />
      )}
    </Pressable>
  );
}
