import type { slots as english } from '../en/slots';

export const slots: typeof english = {
  new: 'Nuova fascia',
  countdown: {
    days: 'apre tra {{days}} g {{hours}} h',
    hours: 'apre tra {{hours}} h {{minutes}} min',
    minutes: 'apre tra {{minutes}} min {{seconds}} s',
    ongoing: 'in corso',
    ended: 'terminata',
  },
  booked: 'Posti prenotati: {{booked}} su {{capacity}}',
  collected_one: '{{count}} su {{expected}} ritirata',
  collected_other: '{{count}} su {{expected}} ritirate',
};
