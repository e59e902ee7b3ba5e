import { useState } from 'react';

import { oncePerTap } from '@/stores/tapGuard';
import type { Reservation } from '@domain/schemas/reservation';
import type { Step } from '@domain/statusTable';

import { useTakeStep } from './useTakeStep';

export interface MoveQuestion {
  reservations: readonly Reservation[];
  to: Exclude<Step, 'confirmed' | 'ready'>;
  confirm(reservations: readonly Reservation[], reason?: string): void;
  close(): void;
}

export type Move = (reservations: readonly Reservation[], to: Step, onMoved?: () => void) => void;

/**
 * How every screen moves one or many reservations. Confirm and Mark ready happen at once and offer Undo.
 * A final step becomes a `question`, for the screen's `MoveSheet`.
 */
export function useMoves() {
  const takeStep = useTakeStep();
  const [question, setQuestion] = useState<MoveQuestion | null>(null);
  const close = () => setQuestion(null);

  const move: Move = (reservations, to, onMoved) =>
    oncePerTap(async () => {
      if (to === 'confirmed' || to === 'ready') {
        if (await takeStep(reservations, to, { undoable: true })) onMoved?.();
        return;
      }
      const confirm: MoveQuestion['confirm'] = (chosen, reason) =>
        oncePerTap(async () => {
          if (!(await takeStep(chosen, to, { reason }))) return;
          close();
          onMoved?.();
        });
      setQuestion({ reservations, to, confirm, close });
    });

  return { move, question };
}
