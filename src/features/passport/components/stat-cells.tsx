import { Text } from '@/components/ui/text';
import type { StatColumn, Stats } from '@/entities';
import { formatCount, joinWithDots } from '@/lib/format';

/** At a larger font scale, a name would not fit beside the stat cells. */
export const TABLE_NAME_MAX_SCALE = 1.5;

function joinStats(
  stats: Stats,
  columns: StatColumn[],
  formatStat: (value: number, column: StatColumn) => string,
): string {
  return joinWithDots(
    ...columns.map((column) => {
      const value = stats[column.key];
      return value !== undefined && formatStat(value, column);
    }),
  );
}

/** For example "1 HR · 2 H". */
export function formatStats(stats: Stats, columns: StatColumn[]): string {
  return joinStats(stats, columns, (value, { abbreviation }) => `${value}\u00a0${abbreviation}`);
}

/** For screen readers, for example "1 home run · 2 hits". */
export function describeStats(stats: Stats, columns: StatColumn[]): string {
  return joinStats(stats, columns, (value, { singularName, name }) => formatCount(value, singularName, name));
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
