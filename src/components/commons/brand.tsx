import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useThemeColors } from '@/components/ui/theme';

export const INDEPENDENCE_STATEMENT =
  'Grandstamp is independent and is not affiliated with or endorsed by any team, league or venue. Team, league and venue names and logos belong to their owners.';

export function BrandMark({ size }: { size: number }) {
  const { gold } = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" stroke={gold}>
        <Circle cx={50} cy={50} r={47} strokeWidth={4} />
        <Circle cx={50} cy={50} r={38.2} strokeWidth={3} strokeLinecap="round" strokeDasharray="0.01 7.99" />
        <Path d="M63.5 34A21 21 0 1 0 71 51H51" strokeWidth={9} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

export function CoverBackground({ className = '', children }: { className?: string; children: ReactNode }) {
  const colors = useThemeColors();
  return (
    <View className={`overflow-hidden bg-cover-start ${className}`}>
      <LinearGradient
        colors={[colors['cover-start'], colors['cover-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
