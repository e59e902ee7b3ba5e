import { common } from './common';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { format } from './format';
import { offers } from './offers';
import { push } from './push';
import { reservations } from './reservations';
import { scanner } from './scanner';
import { settings } from './settings';
import { signIn } from './signIn';
import { slots } from './slots';
import { sync } from './sync';

export const de = {
  common,
  dashboard,
  documents,
  format,
  offers,
  push,
  reservations,
  scanner,
  settings,
  signIn,
  slots,
  sync,
};
