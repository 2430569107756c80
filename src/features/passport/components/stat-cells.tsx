import { Text } from '@/components/ui/text';
import type { StatColumn, Stats } from '@/entities';
import { joinWithDots } from '@/lib/format';

/** For example "31 PTS · 8 REB". `labelField` selects the abbreviation or the full name. */
export function formatStats(
  stats: Stats,
  columns: StatColumn[],
  labelField: 'abbreviation' | 'name',
): string {
  return joinWithDots(
    ...columns.map(
      (column) => stats[column.key] !== undefined && `${stats[column.key]} ${column[labelField]}`,
    ),
  );
}

export function StatCell({
  value,
  isEmphasized,
}: {
  value: number | string | undefined;
  isEmphasized?: boolean;
}) {
  return (
    <Text
      variant={isEmphasized ? 'label' : 'caption'}
      tone={isEmphasized ? 'strong' : 'body'}
      maxFontSizeMultiplier={1.2}
      className="w-11 text-right"
    >
      {value ?? '–'}
    </Text>
  );
}
