import { useState, type ReactElement } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';
import type { SowingWindow } from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';

import { Sheet } from '../Sheet';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

type Props = {
  label: string;
  date: CalendarDate;
  onChange(date: CalendarDate): void;
  windows?: readonly SowingWindow[];
};

export function DateField({ label, date, onChange, windows = [] }: Props): ReactElement {
  const { dates } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        text={dates.formatDate(date)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            selectedDate={date}
            windows={windows}
            onSelect={(selectedDate) => {
              onChange(selectedDate);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
