import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { addDays, getMonth, getWeekdayIndex, splitIntoChunks, type LocalDate } from '@/entities';
import { formatLocalDate, WEEKDAY_NAMES } from '@/lib/format';

const WEEK_COUNT = 6;

interface CalendarCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isMarked?: boolean;
  onPress(): void;
}

export function CalendarCell({ text, label, isSelected, isMarked, onPress }: CalendarCellProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-12 items-center justify-center rounded-lg active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-background'}`}
    >
      <Text
        variant={isMarked ? 'emphasis' : 'body'}
        tone={isSelected ? 'on-primary' : undefined}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </Text>
      {isMarked && (
        <View
          className={`absolute bottom-1.5 h-1 w-1 rounded-full ${isSelected ? 'bg-on-primary' : 'bg-ink-green'}`}
        />
      )}
    </Pressable>
  );
}

export interface DayGridProps {
  /** `YYYY-MM`. */
  month: string;
  value: LocalDate;
  onSelect(date: LocalDate): void;
  gameDates?: ReadonlySet<LocalDate>;
}

export function DayGrid({ month, value, onSelect, gameDates }: DayGridProps) {
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: WEEK_COUNT * WEEKDAY_NAMES.length }, (_, index) =>
    addDays(firstDate, index - getWeekdayIndex(firstDate)),
  );
  return (
    <View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="overline" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {splitIntoChunks(dates, WEEKDAY_NAMES.length).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {getMonth(date) === month && (
                <CalendarCell
                  text={String(Number(date.slice(8)))}
                  label={formatLocalDate(date) + (gameDates?.has(date) ? ', has games' : '')}
                  isSelected={date === value}
                  isMarked={gameDates?.has(date)}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
