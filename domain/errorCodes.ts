/** Every `code` that the API can answer with, and its HTTP status. The app words its messages from these. */
export const ERROR_STATUS = {
  malformed_body: 400,

  unauthorized: 401,
  wrong_credentials: 401,

  link_invalid: 403,
  link_expired: 403,

  not_found: 404,

  invalid_transition: 409,
  stock_changed: 409,
  offer_reserved: 409,
  too_many_photos: 409,
  overlap: 409,
  slot_ended: 409,
  below_booked: 409,
  slot_reserved: 409,
  slot_closed: 409,
  slot_full: 409,
  offer_paused: 409,
  out_of_stock: 409,
  email_taken: 409,

  revision_gone: 410,

  too_large: 413,
  too_many_pixels: 413,

  invalid_input: 422,
  unsupported_image: 422,
  damaged_image: 422,

  account_locked: 423,
  too_many_attempts: 429,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** What is wrong with one field of a 422 answer. */
export const FIELD_CODES = [
  'required',
  'invalid',
  'too_small',
  'too_large',
  'in_the_past',
  'unsupported_image',
  'damaged_image',
] as const;
export type FieldCode = (typeof FIELD_CODES)[number];
