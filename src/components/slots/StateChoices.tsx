import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useSeries } from '@/hooks/slots/useSeries';
import { useSetSlotState } from '@/hooks/slots/useSetSlotState';
import type { PickupSlot } from '@domain/schemas/slot';

const STATES = ['closed', 'open'] as const;

/** Opens or closes this slot, or this and the following of its series. */
export function StateChoices({ slot, onChosen }: { slot: PickupSlot; onChosen: () => void }) {
  const { t } = useTranslation();
  const setSlotState = useSetSlotState();
  const { ended, following, span } = useSeries(slot);
  if (ended) return null;

  const other = slot.state === 'open' ? 'closed' : 'open';
  const notYet = (state: PickupSlot['state']) => [slot, ...following].filter((each) => each.state !== state);
  const forSeries = STATES.filter((state) => following.some((later) => later.state !== state));
  const choose = (slots: PickupSlot[], state: PickupSlot['state']) => () => {
    onChosen();
    void setSlotState(slots, state);
  };

  return (
    <Group>
      <Row
        left={<Icon icon={other === 'open' ? LockOpen : Lock} />}
        right={null}
        title={t(`slots.actions.set.${other}`)}
        subtitle={t(`slots.actions.setHint.${other}`)}
        onPress={choose([slot], other)}
      />
      {forSeries.map((state) => (
        <Row
          key={state}
          left={<Icon icon={Repeat} />}
          right={null}
          title={t(`slots.actions.setFollowing.${state}`)}
          subtitle={span}
          onPress={choose(notYet(state), state)}
        />
      ))}
    </Group>
  );
}
