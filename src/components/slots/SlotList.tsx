import groupBy from 'lodash/groupBy';
import type { ReactElement, ReactNode } from 'react';

import { List } from '@/components/ui/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';
import type { PickupSlot } from '@domain/schemas/slot';
import { zurichDay } from '@domain/zurichTime';

import { SlotCard } from './SlotCard';

interface SlotListProps {
  slots: readonly PickupSlot[];
  ended?: boolean;
  empty: ReactNode;
  /** Stands under the last slot. */
  footer?: ReactElement | null;
}

/** Slots under the names of their months. */
export function SlotList({ slots, ended = false, footer, ...list }: SlotListProps) {
  const shop = useShop();
  const styles = useStyles();
  const format = useFormat();
  const months = groupBy(slots, (slot) => format.month(zurichDay(slot.startsAt)));

  return (
    <List
      data={Object.entries(months).flat(2)}
      keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
      getItemType={(line) => typeof line}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionTitle title={item} /> : <SlotCard slot={item} ended={ended} />
      }
      ListFooterComponent={slots.length > 0 ? footer : null}
      ListFooterComponentStyle={styles.footer}
      onRefresh={shop.tryNow}
      {...list}
    />
  );
}

const useStyles = createStyles(({ space }) => ({ footer: { paddingTop: space.md } }));
