import { router } from 'expo-router';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveSheet } from '@/components/reservations/MoveSheet';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCallOff } from '@/hooks/slots/useCallOff';
import { useFormat } from '@/hooks/useFormat';
import { oncePerTap } from '@/stores/tapGuard';
import type { PickUp } from '@domain/pickUp';
import { zurichDay } from '@domain/zurichTime';

import { DeleteSlotSheet } from './DeleteSlotSheet';
import { StateChoices } from './StateChoices';

interface SlotMenuProps {
  pickUp: PickUp;
  /** Runs once the slot is gone, before its screens are left. */
  onDeleted?: () => void;
}

/** The header button for what a seller rarely does to a slot: closing its series, calling it off, deleting it. */
export function SlotMenu({ pickUp, onDeleted }: SlotMenuProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState<'menu' | 'delete' | null>(null);
  const callOff = useCallOff(pickUp);
  const close = () => setShown(null);
  const askToDelete = () => oncePerTap(() => setShown('delete'));

  function leave() {
    close();
    onDeleted?.();
    router.dismissTo('/slots');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('slots.actions.title')} onPress={() => setShown('menu')} />
      <Sheet open={shown === 'menu'} title={format.longDay(zurichDay(pickUp.slot.startsAt))} onClose={close}>
        <StateChoices slot={pickUp.slot} onChosen={close} />
        <Group>
          {callOff.possible && (
            <Row
              tone="danger"
              left={<Icon icon={CloudLightning} tone="danger" />}
              title={t('slots.actions.callOff')}
              subtitle={t('slots.actions.callOffHint')}
              onPress={() => {
                close();
                callOff.ask();
              }}
            />
          )}
          <Row
            tone="danger"
            left={<Icon icon={Trash} tone="danger" />}
            title={t('slots.remove.confirm', { count: 1 })}
            subtitle={t('slots.actions.removeHint')}
            onPress={askToDelete}
          />
        </Group>
      </Sheet>
      {shown === 'delete' && <DeleteSlotSheet pickUp={pickUp} onClose={close} onDeleted={leave} />}
      <MoveSheet question={callOff.question} />
    </>
  );
}
