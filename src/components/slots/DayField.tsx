import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/ui/Calendar';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { SlotControl } from '@/hooks/slots/useSlotEditor';
import { useSlotsByPeriod } from '@/hooks/slots/useSlotsByPeriod';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { zurichDay } from '@domain/zurichTime';

/** The slot's date. It points out the seller's other slots, so that an overlap rarely comes as a surprise. */
export function DayField({ control, slotId }: { control: SlotControl; slotId?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const { value: day, onChange } = useController({ control, name: 'day' }).field;
  const others = useSlotsByPeriod().upcoming.filter(({ id }) => id !== slotId);
  const hours = others
    .filter(({ startsAt }) => zurichDay(startsAt) === day)
    .map(format.hours)
    .join(', ');

  return (
    <>
      <SelectField
        icon={CalendarDays}
        label={t('slots.editor.day')}
        value={format.longDay(day)}
        hint={hours && t('slots.editor.sameDay', { hours })}
        onPress={() => setChoosing(true)}
      />
      <Sheet open={choosing} title={t('slots.editor.day')} onClose={() => setChoosing(false)}>
        <Calendar
          today={today}
          minDay={today}
          selected={day}
          marked={others.map(({ startsAt }) => zurichDay(startsAt))}
          markedLabel={t('slots.editor.hasSlot')}
          onSelect={(chosen) => {
            onChange(chosen);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}
