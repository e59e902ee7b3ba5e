import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Synchronisation',
  tryNow: 'Essayer maintenant',
  notStored: 'Ce téléphone n’a pas pu l’enregistrer. Libérez de l’espace et réessayez.',
  storageFailed:
    'Gerla ne peut pas utiliser la mémoire de ce téléphone pour le moment. Rien de ce qui attendait n’a été supprimé.',
  banner: {
    asOf: 'état : {{time}}',
    toSync: '{{count}} à synchroniser',
    notices_one: '{{count}} avis',
    notices_other: '{{count}} avis',
  },
  state: { offline: 'Hors ligne', sending: 'Envoi en cours', current: 'Tout est envoyé' },
  explanation: {
    offline: 'Continuez comme d’habitude. Ce que vous faites reste sur ce téléphone et partira tout seul.',
    sending: 'Vos actions partent l’une après l’autre.',
    current: 'Rien n’attend sur ce téléphone.',
  },
  lastContact: 'Dernière mise à jour : {{moment}}',
  stillOffline: 'Toujours pas de connexion. Gerla continue d’essayer.',
  waiting: 'En attente d’envoi',
  settings: 'Réglages',
  step: {
    confirmed: 'Confirmée',
    ready: 'Marquée prête',
    collected: 'Remise',
    cancelled: 'Annulée',
    no_show: 'Marquée non retirée',
    open: 'Ouvert',
    closed: 'Fermé',
    active: 'Activée',
    paused: 'Mise en pause',
    settings: 'Modifiés',
  },
  notices: {
    title: 'Avis',
    dismiss: 'Compris',
    call: 'Appeler',
    callCustomer: 'Appeler {{name}}',
    showAll: 'Afficher les {{count}}',
    value: 'Valeur de la marchandise',
    kind: { goodsOut: 'La marchandise est partie', overruled: 'Cela n’a pas abouti', repeat: 'Déjà fait' },
    did: {
      confirmed_one: 'Vous avez confirmé cette réservation.',
      confirmed_other: 'Vous avez confirmé {{count}} réservations.',
      ready_one: 'Vous avez marqué cette réservation comme prête.',
      ready_other: 'Vous avez marqué {{count}} réservations comme prêtes.',
      collected_one: 'Vous avez remis cette réservation.',
      collected_other: 'Vous avez remis {{count}} réservations.',
      cancelled_one: 'Vous avez annulé cette réservation.',
      cancelled_other: 'Vous avez annulé {{count}} réservations.',
      no_show_one: 'Vous avez marqué cette réservation comme non retirée.',
      no_show_other: 'Vous avez marqué {{count}} réservations comme non retirées.',
      open_one: 'Vous avez ouvert ce créneau.',
      open_other: 'Vous avez ouvert {{count}} créneaux.',
      closed_one: 'Vous avez fermé ce créneau.',
      closed_other: 'Vous avez fermé {{count}} créneaux.',
      active_one: 'Vous avez activé cette offre.',
      active_other: 'Vous avez activé {{count}} offres.',
      paused_one: 'Vous avez mis cette offre en pause.',
      paused_other: 'Vous avez mis {{count}} offres en pause.',
      settings: 'Vous avez modifié vos réglages.',
    },
    cause: {
      repeat_one:
        'Cette réservation avait déjà été traitée sur un autre téléphone. Vous n’avez rien à faire.',
      repeat_other:
        'Ces {{count}} réservations avaient déjà été traitées sur un autre téléphone. Vous n’avez rien à faire.',
      customerCancelled_one: 'Le client l’avait annulée, elle reste donc annulée.',
      customerCancelled_other: 'Les clients les avaient annulées, elles restent donc annulées.',
      cancelled_one: 'Elle avait été annulée sur un autre téléphone et reste donc annulée.',
      cancelled_other: 'Elles avaient été annulées sur un autre téléphone et restent donc annulées.',
      collected_one: 'Son retrait avait déjà été confirmé sur un autre téléphone.',
      collected_other: 'Leur retrait avait déjà été confirmé sur un autre téléphone.',
      no_show_one: 'Elle avait été marquée comme non retirée sur un autre téléphone, et le reste.',
      no_show_other: 'Elles avaient été marquées comme non retirées sur un autre téléphone, et le restent.',
      ready_one: 'Marquée comme prête sur un autre téléphone, elle ne pouvait plus être annulée.',
      ready_other: 'Marquées comme prêtes sur un autre téléphone, elles ne pouvaient plus être annulées.',
      tooEarly: 'L’heure du retrait n’était pas encore passée, rien n’a donc changé.',
      slotEnded: 'L’heure du retrait était déjà passée, plus personne ne peut donc réserver.',
      gone_one: 'Cet élément n’existe plus.',
      gone_other: 'Ces éléments n’existent plus.',
      declined: 'Votre place de marché ne l’a pas accepté, rien n’a donc changé.',
    },
  },
  unreadable: {
    title: 'Des données enregistrées sont illisibles',
    actions_one:
      '{{count}} action sur ce téléphone est endommagée et n’est peut-être pas partie. Elle a été mise de côté. Veuillez vérifier vos derniers retraits et changements.',
    actions_other:
      '{{count}} actions sur ce téléphone sont endommagées et ne sont peut-être pas parties. Elles ont été mises de côté. Veuillez vérifier vos derniers retraits et changements.',
    other:
      'Elles ont été mises de côté et vos listes se rechargent toutes seules. Aucun retrait n’est touché, mais veuillez vérifier vos derniers brouillons et photos.',
  },
  signOut: {
    label: 'Se déconnecter',
    title_one: '{{count}} action n’est pas encore partie',
    title_other: '{{count}} actions ne sont pas encore parties',
    message:
      'Ce qui attend reste sur ce téléphone et partira quand vous vous reconnecterez ici. D’ici là, votre place de marché et vos clients n’en sauront rien.',
    offlineTitle: 'Se déconnecter hors ligne ?',
    offlineMessage:
      'Vos réservations sont effacées de ce téléphone, et il faut du réseau pour vous reconnecter.',
    confirm: 'Se déconnecter quand même',
    stay: 'Garder ma session',
  },
  otherTab: {
    title: 'Gerla est ouvert dans un autre onglet',
    message: 'L’app fonctionne dans un seul onglet à la fois, pour que rien ne soit perdu ni fait deux fois.',
    useHere: 'Utiliser ici',
  },
  insecure: {
    title: 'Gerla a besoin d’une adresse sécurisée',
    message:
      'Sur cette page, le navigateur ne permet ni la caméra ni un travail hors ligne sûr. Ouvrez Gerla à son adresse https, dans un navigateur à jour.',
  },
};
