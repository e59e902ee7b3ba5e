import { useState } from 'react';

import { haptics } from '@/services/haptics';
import type { Attempt } from '@/sync/offers/drafts';
import { movedStockIn, sendOffer } from '@/sync/offers/sendOffer';
import { readStockOrRest, stockAsTyped } from '@domain/offerForm';
import type { Offer } from '@domain/schemas/offer';

import { useShop } from '../useShop';
import { type SaveProblem, saveProblemIn } from './saveProblem';

/** Both figures, after the stock moved under a seller who was changing it. */
export interface MovedStock {
  current: Offer;
  wanted: Pick<Offer, 'stock' | 'unit'>;
}

/** Changes the stock alone, starting from `offer` as the seller saw it. */
export function useStockChange(offer: Offer, onSaved: () => void) {
  const shop = useShop();
  const [typed, setTyped] = useState(stockAsTyped(offer));
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [unanswered, remember] = useState<Attempt[]>([]);
  const [problem, setProblem] = useState<SaveProblem | null>(null);
  const [moved, setMoved] = useState<MovedStock | null>(null);
  const reading = readStockOrRest(typed, offer, offer.unit);

  async function save() {
    setTried(true);
    if (!reading.ok) return haptics.error();
    if (saving) return;
    const stock = reading.value;
    const base = moved?.current ?? offer;
    setSaving(true);
    setProblem(null);
    await sendOffer(shop, { id: offer.id, base, values: { stock }, unanswered, remember })
      .then(shop.refresh)
      .then(onSaved, (error: unknown) => {
        haptics.error();
        const current = movedStockIn(error);
        if (current) setMoved({ current, wanted: { stock: stock ?? null, unit: current.unit } });
        else setProblem(saveProblemIn(error));
        void shop.refresh();
      });
    setSaving(false);
  }

  return {
    typed,
    setTyped,
    error: tried && !reading.ok ? reading.problem : undefined,
    saving,
    problem,
    moved,
    save: () => void save(),
  };
}
