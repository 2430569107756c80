import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

const SURFACE_CLASSES = {
  body: 'bg-outline/10',
  success: 'bg-success-surface',
  warning: 'bg-warning-surface',
  danger: 'bg-danger-surface',
};

type SurfaceTone = keyof typeof SURFACE_CLASSES;

interface NoticeProps {
  icon: IconComponent;
  message: string;
  tone?: SurfaceTone;
  children?: ReactNode;
}

export function Notice({ icon, message, tone = 'body', children }: NoticeProps) {
  return (
    <View className={`gap-2 rounded-lg p-3 ${SURFACE_CLASSES[tone]}`}>
      <View className="flex-row gap-2">
        <Icon as={icon} color={tone} size={18} />
        <Text variant="caption" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function Badge({
  label,
  icon,
  tone = 'body',
}: {
  label: string;
  icon?: IconComponent;
  tone?: SurfaceTone;
}) {
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-0.5 ${SURFACE_CLASSES[tone]}`}>
      {icon && <Icon as={icon} color={tone} size={13} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
