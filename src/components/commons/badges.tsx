import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { hashText, type TeamSummary, type User } from '@/entities';

const INK_CLASSES = ['bg-ink-red', 'bg-ink-blue', 'bg-ink-green', 'bg-ink-purple', 'bg-ink-rust'];

export function TeamBadge({ team }: { team: TeamSummary }) {
  return (
    <View
      aria-hidden
      className="h-7 w-11 items-center justify-center rounded-md border border-line bg-surface"
    >
      <Text variant="overline" tone="body" allowFontScaling={false} numberOfLines={1}>
        {team.abbreviation}
      </Text>
    </View>
  );
}

export function Avatar({ user, isLarge }: { user: User; isLarge?: boolean }) {
  const initials = user.displayName.split(' ', 2).map((word) => Array.from(word)[0]);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'h-16 w-16' : 'h-10 w-10'} ${INK_CLASSES[hashText(user.id) % INK_CLASSES.length]}`}
    >
      <Text variant={isLarge ? 'title' : 'label'} tone="on-primary" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
