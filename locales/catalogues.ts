import type { Language } from '@domain/languages';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { it } from './it';

/** English sets the keys that every language must have. */
export type Catalogue = typeof en;

export const catalogues: Record<Language, Catalogue> = { en, de, fr, it };
