export const UNITS = ['piece', 'kg', '100g', 'litre', 'bunch'] as const;
export type Unit = (typeof UNITS)[number];

/** Quantities are added and multiplied as whole thousandths, where floats cannot drift. */
export const toThousandths = (quantity: number) => Math.round(quantity * 1000);
export const fromThousandths = (thousandths: number) => thousandths / 1000;

export const isSoldWhole = (unit: Unit) => unit === 'piece' || unit === 'bunch';

/** Whole for pieces and bunches, up to three decimals for what is weighed or poured. */
export function suitsUnit(quantity: number, unit: Unit): boolean {
  return isSoldWhole(unit)
    ? Number.isInteger(quantity)
    : fromThousandths(toThousandths(quantity)) === quantity;
}
