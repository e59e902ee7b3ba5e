/** The categories that the app can name. The marketplace may use others, which an offer then keeps. */
export const CATEGORIES = [
  'dairy',
  'bakery',
  'vegetables',
  'fruit',
  'meat',
  'eggs',
  'preserves',
  'sweets',
  'drinks',
  'plants',
  'care',
  'crafts',
  'other',
] as const;
type Category = (typeof CATEGORIES)[number];

export const DEFAULT_CATEGORY: Category = 'other';

export const isKnownCategory = (category: string): category is Category =>
  (CATEGORIES as readonly string[]).includes(category);
