import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/ui/Calendar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ListFilterControl } from '@/hooks/reservations/useListFilter';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useShopView } from '@/hooks/useShop';
import { zurichDay, type Day } from '@domain/zurichTime';

interface DateFilterProps {
  date: Day | undefined;
  onChange: ListFilterControl['change'];
}

export function DateFilter({ date, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const slots = useShopView((view) => view.slots);
  const [open, setOpen] = useState(false);
  const chosen = date && format.relativeDay(date, today);

  const choose = (day?: Day) => {
    setOpen(false);
    onChange({ date: day });
  };

  return (
    <>
      <Chip
        role="button"
        icon={CalendarIcon}
        label={chosen ?? t('reservations.date.short')}
        aria-label={t('reservations.date.label', { day: chosen ?? t('reservations.date.all') })}
        selected={!!date}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('reservations.date.title')} onClose={() => setOpen(false)}>
          <Calendar
            today={today}
            selected={date}
            marked={[...slots.values()].map((slot) => zurichDay(slot.startsAt))}
            markedLabel={t('reservations.date.marked')}
            onSelect={choose}
          />
          <ChipRow wrap label={t('reservations.date.title')}>
            <Chip label={t('reservations.date.all')} selected={!date} onPress={() => choose()} />
            <Chip label={t('format.today')} selected={date === today} onPress={() => choose(today)} />
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}
