import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { MoveSheet } from '@/components/reservations/MoveSheet';
import { GroupItem } from '@/components/ui/Group';
import { List } from '@/components/ui/List';
import { useMoves } from '@/hooks/reservations/useMoves';
import { useShop } from '@/hooks/useShop';
import type { PickUp } from '@domain/pickUp';
import type { Reservation } from '@domain/schemas/reservation';
import { STATUSES, type Status } from '@domain/statusTable';

import { CustomerRow } from './CustomerRow';
import { StatusHeading } from './StatusHeading';

type Line =
  | { kind: 'heading'; status: Status; group: readonly Reservation[] }
  | { kind: 'customer'; reservation: Reservation; first: boolean; last: boolean };

function linesOf(reservations: readonly Reservation[]) {
  const groups = groupBy(reservations, 'status');
  return STATUSES.flatMap((status): Line[] => {
    const group = groups[status];
    if (!group) return [];
    const customers = group.map((reservation, index): Line => ({
      kind: 'customer',
      reservation,
      first: index === 0,
      last: index === group.length - 1,
    }));
    return [{ kind: 'heading', status, group }, ...customers];
  });
}

interface ReservationGroupsProps extends PickUp {
  packing: boolean;
  header: ReactElement;
}

/** A slot's reservations, grouped by status. */
export function ReservationGroups({ slot, reservations, packing, header }: ReservationGroupsProps) {
  const shop = useShop();
  const { move, question } = useMoves();

  return (
    <>
      <List
        flush
        header={header}
        data={linesOf(reservations)}
        // By place: "Confirm all" then changes no text, and after a step the focus rests on the next customer.
        keyExtractor={(_, index) => String(index)}
        getItemType={(line) => line.kind}
        onRefresh={shop.tryNow}
        renderItem={({ item, index }) =>
          item.kind === 'heading' ? (
            <StatusHeading slot={slot} status={item.status} reservations={item.group} move={move} />
          ) : (
            <GroupItem first={item.first} last={item.last}>
              <CustomerRow place={index} reservation={item.reservation} packing={packing} move={move} />
            </GroupItem>
          )
        }
      />
      <MoveSheet question={question} />
    </>
  );
}
