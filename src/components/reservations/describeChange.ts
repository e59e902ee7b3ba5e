import type { TFunction } from 'i18next';

import type { StatusChange } from '@domain/schemas/reservation';

/** `Cancelled by the customer` */
export const describeChange = ({ to, by }: StatusChange, t: TFunction) =>
  t(`reservations.history.${to}`, { by: t(`reservations.by.${by}`) });
