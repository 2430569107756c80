import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverBackground } from '@/components/commons/brand';

export function CoverFrame({ children }: { children: ReactNode }) {
  return (
    <CoverBackground className="rounded-2xl p-1.5">
      <View className="rounded-xl border border-gold/50">{children}</View>
    </CoverBackground>
  );
}
