import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const HOME = 'CH';

function readPhone(typed: string) {
  const phone = parsePhoneNumberFromString(typed, HOME);
  return phone?.isPossible() ? phone : undefined;
}

/** `079 123 45 67` at home, `+49 171 2345678` abroad, and as typed what is no number. */
export function formatPhone(typed: string): string {
  const phone = readPhone(typed);
  if (!phone) return typed;
  return phone.country === HOME ? phone.formatNational() : phone.formatInternational();
}

/** Null for what cannot be dialled, so that a customer's text never reaches the dialler. */
export const phoneLink = (typed: string) => readPhone(typed)?.getURI() ?? null;
