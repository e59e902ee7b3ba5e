import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { useMovable } from '@/hooks/reservations/useMovable';
import type { MoveQuestion } from '@/hooks/reservations/useMoves';

import { AmountDue } from './AmountDue';
import { CancelReason } from './CancelReason';
import { CustomerNames } from './CustomerNames';
import { OtherDayWarning } from './OtherDayWarning';
import { StayingNote } from './StayingNote';

/** Asks once before a step that has no way back. Give it the `question` of `useMoves`. */
export function MoveSheet({ question }: { question: MoveQuestion | null }) {
  return question && <FinalStep {...question} />;
}

function FinalStep({ reservations, to, confirm, close }: MoveQuestion) {
  const { t } = useTranslation();
  const { movable, staying } = useMovable(reservations, to);
  const [typedReason, setTypedReason] = useState('');
  const [tried, setTried] = useState(false);
  const reason = typedReason.trim() || undefined;
  const lacksReason = to === 'cancelled' && !reason;
  const count = movable.length;

  return (
    <Sheet
      title={count > 0 ? t(`reservations.ask.${to}`, { count }) : t('reservations.ask.nothing')}
      onClose={close}
    >
      {count > 0 && <CustomerNames reservations={movable} />}
      <StayingNote reservations={staying} to={to} />
      {count > 0 && (
        <>
          {to === 'collected' && <OtherDayWarning reservations={movable} />}
          {to === 'collected' && <AmountDue reservations={movable} />}
          {to === 'no_show' && <Callout tone="warning" message={t('reservations.otherPhone')} />}
          {to === 'cancelled' && (
            <CancelReason reason={typedReason} missing={tried && lacksReason} onChange={setTypedReason} />
          )}
          <Button
            variant={to === 'collected' ? 'primary' : 'danger'}
            label={t(`reservations.answer.${to}`, { count })}
            onPress={() => (lacksReason ? setTried(true) : confirm(movable, reason))}
          />
        </>
      )}
      <Button variant="plain" label={t(count > 0 ? 'common.notNow' : 'common.back')} onPress={close} />
    </Sheet>
  );
}
