import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { ShopNotLoaded } from '@/components/frame/ShopNotLoaded';
import { List } from '@/components/ui/List';
import type { ListFilterControl } from '@/hooks/reservations/useListFilter';
import type { Move } from '@/hooks/reservations/useMoves';
import type { ReservationRows } from '@/hooks/reservations/useReservationList';
import type { Selection } from '@/hooks/reservations/useSelection';
import { useToday } from '@/hooks/useClock';
import type { Reservation } from '@domain/schemas/reservation';

import { NoReservations } from './NoReservations';
import { OlderHistory } from './OlderHistory';
import { ReservationRow } from './ReservationRow';

interface ReservationListProps {
  list: ReservationRows;
  filter: ListFilterControl;
  selection: Selection;
  onMove: Move;
}

export function ReservationList({
  list,
  filter,
  selection: { chosen, toggle },
  onMove,
}: ReservationListProps) {
  const { loaded, rows, older, slotOf, onEndReached, refresh } = list;
  const { status, date, typed, clear } = filter;
  const today = useToday();
  const scroller = useRef<FlashListRef<Reservation>>(null);

  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [status, date, typed]);

  const filtered = Boolean(status || date || typed);
  const awaitsOlder = older && (!older.unreachable || (date !== undefined && date < older.before));
  const nothing = !awaitsOlder && <NoReservations onClearFilter={filtered ? clear : undefined} />;
  const olderHistory = older && <OlderHistory {...older} />;

  return (
    <List
      ref={scroller}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ReservationRow
          reservation={item}
          slot={slotOf(item)}
          today={today}
          selected={chosen?.has(item.id)}
          onToggle={toggle}
          onMove={onMove}
        />
      )}
      onEndReached={onEndReached}
      onRefresh={refresh}
      empty={
        loaded ? (
          <>
            {olderHistory}
            {nothing}
          </>
        ) : (
          <ShopNotLoaded />
        )
      }
      ListFooterComponent={rows.length > 0 ? olderHistory : null}
    />
  );
}
