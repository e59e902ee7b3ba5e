export const slots = {
  new: 'New slot',
  countdown: {
    days: 'opens in {{days}} d {{hours}} h',
    hours: 'opens in {{hours}} h {{minutes}} min',
    minutes: 'opens in {{minutes}} min {{seconds}} s',
    ongoing: 'ongoing',
    ended: 'ended',
  },
  booked: '{{booked}} of {{capacity}} places booked',
  collected_one: '{{count}} of {{expected}} collected',
  collected_other: '{{count}} of {{expected}} collected',
};
