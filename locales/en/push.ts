export const push = {
  new_reservation: { title: 'New reservation', body: '{{name}}, {{total}}. Pick-up on {{day}} at {{time}}.' },
  cancelled_reservation: {
    title: 'Reservation cancelled',
    body: '{{name}}, {{total}}. Pick-up was planned for {{day}} at {{time}}.',
  },
};
