import type { slots as english } from '../en/slots';

export const slots: typeof english = {};
