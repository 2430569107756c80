import { View } from 'react-native';

import { DateButton } from '@/components/commons/date-field/date-button';
import { ChipGroup } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { useCatalogue } from '@/context/catalogue-context';
import { addDays, getDeviceTimeZone, getYear, toTimestamp, type LocalDate, type TimeRange } from '@/entities';

const DAYS_PER_YEAR = 366;

interface RangeSelection {
  preset: 'recent' | 'all' | 'custom' | number;
  /** Both dates are inclusive, in the device's time zone. */
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function createRangeSelection(preset: RangeSelection['preset'], today: LocalDate): RangeSelection {
  if (typeof preset === 'number') {
    return { preset, firstDate: `${preset}-01-01`, lastDate: `${preset}-12-31` };
  }
  return {
    preset,
    firstDate: preset === 'all' ? '1970-01-02' : addDays(today, -DAYS_PER_YEAR),
    lastDate: today,
  };
}

/** Accepts the two dates in either order. */
export function toTimeRange({ firstDate, lastDate }: RangeSelection): TimeRange {
  const getMidnight = (date: LocalDate) => toTimestamp(date, '00:00', getDeviceTimeZone());
  const [start, end] = firstDate <= lastDate ? [firstDate, lastDate] : [lastDate, firstDate];
  return { from: getMidnight(start), to: getMidnight(addDays(end, 1)) };
}

export function RangePicker({
  selection,
  today,
  onChange,
}: {
  selection: RangeSelection;
  today: LocalDate;
  onChange(selection: RangeSelection): void;
}) {
  const { manifest } = useCatalogue();
  const firstYear = getYear(manifest.seasons[0]?.firstDate ?? today);
  const years = Array.from({ length: getYear(today) - firstYear + 1 }, (_, index) => getYear(today) - index);
  return (
    <View className="gap-1">
      <ChipGroup<RangeSelection['preset']>
        label="Photos to scan"
        value={selection.preset}
        onChange={(preset) => onChange(createRangeSelection(preset, today))}
        options={[
          { value: 'recent', label: 'Last 12 months' },
          { value: 'all', label: 'All time' },
          { value: 'custom', label: 'Custom' },
          ...years.map((year) => ({ value: year, label: String(year) })),
        ]}
      />
      {selection.preset === 'custom' && (
        <>
          <Field label="From">
            <DateButton
              label="From"
              value={selection.firstDate}
              onChange={(firstDate) => onChange({ ...selection, firstDate })}
            />
          </Field>
          <Field label="To">
            <DateButton
              label="To"
              value={selection.lastDate}
              onChange={(lastDate) => onChange({ ...selection, lastDate })}
            />
          </Field>
        </>
      )}
    </View>
  );
}
