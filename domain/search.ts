import deburr from 'lodash/deburr';

import type { Reservation } from './schemas/reservation';

const APOSTROPHES = /['’‘ʼ`´]/g;
const HYPHENS = /[-‐–—]/g;
const WORD_BREAKS = /[\s\-‐–—#,.]+/;

const withoutAccents = (text: string) =>
  deburr(text.replace(APOSTROPHES, '').normalize('NFKD').toLowerCase());

/** Makes Mueller meet Müller, whose dots are gone by now. */
const withoutUmlautE = (text: string) => text.replace(/([aou])e+/g, '$1');

/** The form in which a text is searched. It keeps the plain spelling too, so that "el" finds Manuel. */
export function searchKey(text: string): string {
  const plain = withoutAccents(text);
  const folded = withoutUmlautE(plain);
  return (folded === plain ? plain : `${plain} ${folded}`).replace(HYPHENS, '');
}

export const reservationSearchKey = (reservation: Pick<Reservation, 'code' | 'customerName'>) =>
  searchKey(`${reservation.code} ${reservation.customerName}`);

/** The words of a query. A search key matches when it contains each of them. */
export const searchWords = (query: string) =>
  withoutUmlautE(withoutAccents(query)).split(WORD_BREAKS).filter(Boolean);

export const matchesSearch = (key: string, words: readonly string[]) =>
  words.every((word) => key.includes(word));
