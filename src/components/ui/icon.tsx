import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useThemeColors, type ColorName } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  as: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ as: Component, color = 'body', size = 20, isFilled }: IconProps) {
  const value = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Component size={size} color={value} fill={isFilled ? value : 'none'} />
    </View>
  );
}
