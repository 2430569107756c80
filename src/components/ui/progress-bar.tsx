import { View } from 'react-native';

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }) {
  const percentage = max > 0 ? Math.round((100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-outline/25"
    >
      <View className="h-full rounded-full bg-ink-green" style={{ width: `${percentage}%` }} />
    </View>
  );
}
