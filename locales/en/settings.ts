export const settings = {
  title: 'Settings',
  canton: 'Canton {{canton}}',
  language: 'Language',
  notifications: 'Notifications',
  app: 'App',
  version: 'Version',
  location: {
    title: 'Default location',
    none: 'Not set',
    label: 'Location',
    hint: 'New pick-up slots start with this location.',
    tooLong: 'Use at most {{max}} characters.',
    unreadable: 'This text has a character that cannot be saved. Please type it again.',
    saved: 'Location saved',
  },
  toggle: {
    notifyNewReservation: 'New reservation',
    notifyCancelledReservation: 'Cancelled reservation',
    notifySlotReminder: '30 min before a slot',
  },
  reach: {
    noChannel:
      'This version of Gerla sends no notifications or reminders. You see new and cancelled reservations while the app is open.',
    inAppOnly: 'On this device, you see these only while Gerla is open.',
    remindersOnly:
      'Reminders arrive at any time. You see new and cancelled reservations only while Gerla is open.',
    undecided: 'Gerla needs your permission to notify you while the app is closed.',
    allow: 'Allow notifications',
    denied:
      'Notifications for Gerla are turned off on this phone. You get no reminders, and see reservations only while the app is open.',
    openSettings: 'Open phone settings',
  },
  reminder: {
    title: 'Pick-up opens at {{time}}',
    channel: 'Pick-up reminders',
    offer: 'Get a reminder 30 minutes before each slot?',
    accept: 'Turn on',
  },
  news: {
    placedBy: 'New reservation from {{name}}',
    cancelledBy: '{{name}} cancelled a reservation',
    placed_one: '{{count}} new reservation',
    placed_other: '{{count}} new reservations',
    cancelled_one: '{{count}} cancellation',
    cancelled_other: '{{count}} cancellations',
  },
};
