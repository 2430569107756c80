import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import type { LocalDate } from '@/entities';
import { formatWeekdayDate } from '@/lib/format';

import { CalendarSheet, type CalendarSheetProps } from './calendar-sheet';

interface DateButtonProps extends Pick<CalendarSheetProps, 'renderDayGrid'> {
  label: string;
  value: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateButton({ label, value, onChange, renderDayGrid }: DateButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <Button
        variant="outline"
        icon={CalendarDays}
        label={formatWeekdayDate(value)}
        accessibilityLabel={`${label}: ${formatWeekdayDate(value)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title={label}
          value={value}
          renderDayGrid={renderDayGrid}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
