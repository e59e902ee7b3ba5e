import type { push as english } from '../en/push';

export const push: typeof english = {
  new_reservation: {
    title: 'Nuova prenotazione',
    body: '{{name}}, {{total}}. Ritiro il {{day}} alle {{time}}.',
  },
  cancelled_reservation: {
    title: 'Prenotazione annullata',
    body: '{{name}}, {{total}}. Il ritiro era previsto il {{day}} alle {{time}}.',
  },
};
