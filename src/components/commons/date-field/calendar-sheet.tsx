import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import {
  addMonths,
  getMonth,
  getYear,
  MIN_GAME_YEAR,
  padTwoDigits,
  toDeviceDate,
  type LocalDate,
} from '@/entities';
import { getMonthName, MONTH_NAMES } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';

import { CalendarCell, DayGrid, type DayGridProps } from './day-grid';

export interface CalendarSheetProps {
  title: string;
  value: LocalDate;
  onSelect(date: LocalDate): void;
  onClose(): void;
  /** Lets a caller mark days of the visible month. */
  renderDayGrid?(props: DayGridProps): ReactNode;
}

/** Reaches any date in four taps: the heading, a year, a month and a day. */
export function CalendarSheet({
  title,
  value,
  onSelect,
  onClose,
  renderDayGrid = (props) => <DayGrid {...props} />,
}: CalendarSheetProps) {
  const today = toDeviceDate(useNow());
  const [month, setMonth] = useState(getMonth(value));
  const [mode, setMode] = useState<'days' | 'months' | 'years'>('days');
  const year = getYear(month);
  const maxYear = getYear(today) + 1;

  function renderOption(label: string, optionMonth: string, nextMode: typeof mode) {
    function handlePress(): void {
      setMonth(optionMonth);
      setMode(nextMode);
    }
    return (
      <View key={label} className={mode === 'years' ? 'w-1/5' : 'w-1/3'}>
        <CalendarCell
          text={mode === 'months' ? label.slice(0, 3) : label}
          label={label}
          isSelected={optionMonth === month}
          onPress={handlePress}
        />
      </View>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="flex-row items-center px-1.5">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Button
          variant="link"
          label={`${getMonthName(month)} ${year}`}
          accessibilityLabel={`${getMonthName(month)} ${year}, change year`}
          onPress={() => setMode(mode === 'years' ? 'days' : 'years')}
          className="flex-1"
        />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <ScrollView key={mode} className="h-80 grow-0" contentContainerClassName="px-1.5">
        {mode === 'days' && renderDayGrid({ month, value, onSelect })}
        <View className="flex-row flex-wrap">
          {mode === 'months' &&
            MONTH_NAMES.map((name, index) =>
              renderOption(name, `${year}-${padTwoDigits(index + 1)}`, 'days'),
            )}
          {mode === 'years' &&
            Array.from({ length: maxYear - MIN_GAME_YEAR + 1 }, (_, index) => String(maxYear - index)).map(
              (optionYear) => renderOption(optionYear, optionYear + month.slice(4), 'months'),
            )}
        </View>
      </ScrollView>
      <Button variant="link" label="Today" onPress={() => onSelect(today)} className="mb-2" />
    </Sheet>
  );
}
