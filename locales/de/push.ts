import type { push as english } from '../en/push';

export const push: typeof english = {
  new_reservation: {
    title: 'Neue Reservation',
    body: '{{name}}, {{total}}. Abholung am {{day}} um {{time}}.',
  },
  cancelled_reservation: {
    title: 'Reservation storniert',
    body: '{{name}}, {{total}}. Die Abholung war am {{day}} um {{time}} geplant.',
  },
};
