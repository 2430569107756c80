import { Children, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Text } from './text';

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text role="heading" aria-level={2} variant="title" className="grow basis-1/2">
        {title}
      </Text>
      {action}
    </View>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-2 pt-2">
      <SectionHeading title={title} action={action} />
      {children}
    </View>
  );
}

/** Shows the first `previewCount` rows, and a button that reveals the rest. */
export function CollapsibleRows({
  previewCount = Infinity,
  children,
}: {
  previewCount?: number;
  children: ReactNode;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const isCollapsed = !isExpanded && rows.length > previewCount + 1;
  return (
    <View>
      {isCollapsed ? rows.slice(0, previewCount) : rows}
      {isCollapsed && (
        <Button variant="link" label={`Show all ${rows.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

export function RowSection({ previewCount, children, ...heading }: SectionProps & { previewCount?: number }) {
  return (
    <View className="pt-2">
      <SectionHeading {...heading} />
      <CollapsibleRows previewCount={previewCount}>{children}</CollapsibleRows>
    </View>
  );
}
