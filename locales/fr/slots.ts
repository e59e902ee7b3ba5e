import type { slots as english } from '../en/slots';

export const slots: typeof english = {
  new: 'Nouveau créneau',
  countdown: {
    days: 'ouvre dans {{days}} j {{hours}} h',
    hours: 'ouvre dans {{hours}} h {{minutes}} min',
    minutes: 'ouvre dans {{minutes}} min {{seconds}} s',
    ongoing: 'en cours',
    ended: 'terminé',
  },
  booked: 'Places réservées : {{booked}} sur {{capacity}}',
  collected_one: '{{count}} sur {{expected}} retirée',
  collected_other: '{{count}} sur {{expected}} retirées',
};
