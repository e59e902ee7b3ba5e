import type { slots as english } from '../en/slots';

export const slots: typeof english = {
  new: 'Neues Fenster',
  countdown: {
    days: 'öffnet in {{days}} T. {{hours}} Std.',
    hours: 'öffnet in {{hours}} Std. {{minutes}} Min.',
    minutes: 'öffnet in {{minutes}} Min. {{seconds}} s',
    ongoing: 'läuft',
    ended: 'beendet',
  },
  booked: '{{booked}} von {{capacity}} Plätzen belegt',
  collected_one: '{{count}} von {{expected}} abgeholt',
  collected_other: '{{count}} von {{expected}} abgeholt',
};
