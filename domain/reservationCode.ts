export const CODE_LENGTH = 8;

/** Without 0 and O, 1, I and L, and the letters that pass for 2, 5, 8 and V. */
export const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';

/** A QR token is this many random bytes, in hexadecimal. */
export const QR_TOKEN_BYTES = 16;

const CODE = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);
const QR_TOKEN = new RegExp(`^[0-9a-f]{${QR_TOKEN_BYTES * 2}}$`);

/** The code in what a seller typed, such as `#k7m2-q9xd`, or null if that is no whole code. */
export function readReservationCode(typed: string): string | null {
  const code = typed.replace(/[\s#.\-–]/g, '').toUpperCase();
  return CODE.test(code) ? code : null;
}

/** Tells a customer's QR code from a poster's without asking the server. */
export const looksLikeQrToken = (payload: string) => QR_TOKEN.test(payload);
