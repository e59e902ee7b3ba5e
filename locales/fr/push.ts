import type { push as english } from '../en/push';

export const push: typeof english = {
  new_reservation: {
    title: 'Nouvelle réservation',
    body: '{{name}}, {{total}}. Retrait le {{day}} à {{time}}.',
  },
  cancelled_reservation: {
    title: 'Réservation annulée',
    body: '{{name}}, {{total}}. Le retrait était prévu le {{day}} à {{time}}.',
  },
};
