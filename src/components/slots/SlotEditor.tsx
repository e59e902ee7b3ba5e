import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { LeaveSheet } from '@/components/ui/LeaveSheet';
import { Screen } from '@/components/ui/Screen';
import { useSlotEditor } from '@/hooks/slots/useSlotEditor';
import type { PickUp } from '@domain/pickUp';

import { MoveSlotSheet } from './MoveSlotSheet';
import { SlotFields } from './SlotFields';
import { SlotMenu } from './SlotMenu';

/** Plans a new slot, or changes the slot of `pickUp`. */
export function SlotEditor({ pickUp }: { pickUp?: PickUp }) {
  const { t } = useTranslation();
  const { control, guard, exit, submitCount, saving, failure, submit, move } = useSlotEditor(pickUp);

  return (
    <Screen
      back={exit}
      title={t(pickUp ? 'slots.editor.editTitle' : 'slots.new')}
      actions={pickUp && <SlotMenu pickUp={pickUp} onDeleted={guard.release} />}
      submitCount={submitCount}
      footer={
        <>
          {!!failure && <Callout tone="error" message={failure} />}
          <Button label={t('common.save')} busy={saving} onPress={submit} />
        </>
      }
    >
      <SlotFields control={control} slotId={pickUp?.slot.id} />
      {pickUp && move && <MoveSlotSheet {...pickUp} {...move} />}
      <LeaveSheet guard={guard} />
    </Screen>
  );
}
