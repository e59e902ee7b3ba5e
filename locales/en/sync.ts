export const sync = {
  notStored: 'Not saved: this phone could not store it. Free some space and try again.',
  storageFailed:
    'Gerla cannot use this phone’s storage right now. Nothing that was waiting has been deleted.',
};
