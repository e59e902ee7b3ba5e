import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refusalOf } from '@/services/backend/failure';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import { stillOpen } from '@domain/pickUp';
import type { Offer } from '@domain/schemas/offer';

import { useShop } from '../useShop';
import { useStoreAction } from '../useStoreAction';
import { type SaveProblem, saveProblemIn } from './saveProblem';

type Step =
  | { name: 'menu' }
  | { name: 'confirm'; deleting?: boolean; problem?: SaveProblem }
  | { name: 'reserved'; count: number };

export interface OfferActionEvents {
  onClose: () => void;
  onDeleted: () => void;
}

export function useOfferActions(offer: Offer, { onClose, onDeleted }: OfferActionEvents) {
  const { t } = useTranslation();
  const shop = useShop();
  const router = useRouter();
  const store = useStoreAction();
  const [step, setStep] = useState<Step>({ name: 'menu' });

  async function setStatus(status: Offer['status']) {
    onClose();
    if ((await store(shop.setOfferStatus(offer, status))) === null) return;
    haptics.success();
    showToast({ text: t(`offers.actions.now.${status}`) });
  }

  async function remove() {
    const finish = () => shop.refresh().then(onDeleted);
    setStep({ name: 'confirm', deleting: true });
    await shop.api.deleteOffer(offer.id, shop.newId()).then(finish, (error: unknown) => {
      const problem = saveProblemIn(error);
      // By another phone, or by an earlier try whose answer was lost.
      if (problem === 'deleted') return finish();
      haptics.error();
      const count = refusalOf(error)?.openReservations;
      setStep(count ? { name: 'reserved', count } : { name: 'confirm', problem });
    });
  }

  return {
    step,
    setStatus: (status: Offer['status']) => void setStatus(status),
    askToDelete() {
      const { length: count } = stillOpen([...shop.view.getState().reservations.values()]).filter(
        ({ items }) => items.some(({ offerId }) => offerId === offer.id),
      );
      setStep(count ? { name: 'reserved', count } : { name: 'confirm' });
    },
    remove: () => void remove(),
    duplicate() {
      onClose();
      router.replace({ pathname: '/offers/new', params: { copyOf: offer.id } });
    },
  };
}
