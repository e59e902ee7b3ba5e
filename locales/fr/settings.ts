import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  canton: 'Canton {{canton}}',
  language: 'Langue',
  notifications: 'Notifications',
  app: 'Application',
  version: 'Version',
  location: {
    title: 'Lieu de retrait habituel',
    none: 'Non défini',
    label: 'Lieu',
    hint: 'Proposé pour chaque nouveau créneau.',
    tooLong: 'Utilisez au plus {{max}} caractères.',
    unreadable:
      'Ce texte contient un caractère qui ne peut pas être enregistré. Veuillez le saisir à nouveau.',
    saved: 'Lieu enregistré',
  },
  toggle: {
    notifyNewReservation: 'Nouvelle réservation',
    notifyCancelledReservation: 'Réservation annulée',
    notifySlotReminder: '30 min avant un créneau',
  },
  reach: {
    noChannel:
      'Cette version de Gerla n’envoie ni notifications ni rappels. Les réservations nouvelles ou annulées s’affichent tant que l’app est ouverte.',
    inAppOnly: 'Sur cet appareil, elles ne s’affichent que lorsque Gerla est ouverte.',
    remindersOnly:
      'Les rappels arrivent à tout moment. Les réservations nouvelles ou annulées ne s’affichent que lorsque Gerla est ouverte.',
    undecided: 'Gerla a besoin de votre autorisation pour vous avertir quand l’app est fermée.',
    allow: 'Autoriser les notifications',
    denied:
      'Les notifications de Gerla sont désactivées sur ce téléphone. Vous ne recevez aucun rappel et ne voyez les réservations que lorsque l’app est ouverte.',
    openSettings: 'Réglages du téléphone',
  },
  reminder: {
    title: 'Le retrait commence à {{time}}',
    channel: 'Rappels de retrait',
    offer: 'Un rappel 30 minutes avant chaque créneau ?',
    accept: 'Activer',
  },
  news: {
    placedBy: 'Nouvelle réservation : {{name}}',
    cancelledBy: '{{name}} a annulé une réservation',
    placed_one: '{{count}} nouvelle réservation',
    placed_other: '{{count}} nouvelles réservations',
    cancelled_one: '{{count}} annulation',
    cancelled_other: '{{count}} annulations',
  },
};
