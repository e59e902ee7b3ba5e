import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDeleteSlot } from '@/hooks/slots/useDeleteSlot';
import { useSeries } from '@/hooks/slots/useSeries';
import { useSetSlotState } from '@/hooks/slots/useSetSlotState';
import { useFormat } from '@/hooks/useFormat';
import type { PickUp } from '@domain/pickUp';

interface DeleteSlotSheetProps {
  pickUp: PickUp;
  onClose: () => void;
  onDeleted: () => void;
}

/** Asks once before deleting. Where reservations rule that out, it offers to close instead. */
export function DeleteSlotSheet({ pickUp, onClose, onDeleted }: DeleteSlotSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const setSlotState = useSetSlotState();
  const series = useSeries(pickUp.slot);
  const [withFollowing, setWithFollowing] = useState(false);
  const following = withFollowing ? series.following : [];
  const { reserved, deleting, failed, remove } = useDeleteSlot(pickUp, following, onDeleted);
  const closable = series.ended ? [] : [pickUp.slot, ...following].filter(({ state }) => state === 'open');

  function closeInstead() {
    onClose();
    void setSlotState(closable, 'closed');
  }

  return (
    <Sheet title={t('slots.remove.title')} onClose={onClose}>
      {series.following.length > 0 && (
        <Group role="radiogroup" aria-label={t('slots.remove.scope')}>
          <ChoiceRow
            title={t('slots.remove.thisOne')}
            subtitle={format.slot(pickUp.slot)}
            selected={!withFollowing}
            onPress={() => setWithFollowing(false)}
          />
          <ChoiceRow
            title={t('slots.remove.following')}
            subtitle={series.span}
            selected={withFollowing}
            onPress={() => setWithFollowing(true)}
          />
        </Group>
      )}
      {reserved && (
        <Callout tone="error" message={t('slots.remove.reserved', { slot: format.slot(reserved) })} />
      )}
      {reserved && closable.length > 0 && (
        <>
          <Text tone="muted">{t('slots.remove.closeHint')}</Text>
          <Button label={t('slots.remove.closeInstead', { count: closable.length })} onPress={closeInstead} />
        </>
      )}
      {!reserved && (
        <>
          <Text tone="muted">{t('slots.remove.message')}</Text>
          {failed && <Callout tone="error" message={t('slots.remove.failed')} />}
          <Button
            variant="danger"
            label={t('slots.remove.confirm', { count: 1 + following.length })}
            busy={deleting}
            onPress={remove}
          />
        </>
      )}
      <Button variant="plain" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}
