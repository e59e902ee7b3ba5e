import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  notStored: 'Questo telefono non ha potuto salvare. Liberi spazio e riprovi.',
  storageFailed:
    'Al momento Gerla non può usare la memoria di questo telefono. Nulla di ciò che era in attesa è stato eliminato.',
};
