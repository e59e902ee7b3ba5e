import type { Language } from './languages';
import { toThousandths } from './quantity';

interface Line {
  unitPriceRappen: number;
  quantity: number;
}

const SMALLEST_COIN = 5;
const NO_BREAK_SPACE = '\u00a0';

const exactThousandths = (line: Line) => line.unitPriceRappen * toThousandths(line.quantity);

function roundHalfUp(thousandths: number, stepRappen: number): number {
  const step = stepRappen * 1000;
  const raised = thousandths + step / 2;
  return (raised - (raised % step)) / 1000;
}

/** One line's subtotal, for display. Totals are never built from it. */
export const subtotalRappen = (line: Line) => roundHalfUp(exactThousandths(line), 1);

/** Summed exactly, then rounded once to 5 rappen. */
export function totalRappen(lines: readonly Line[]): number {
  const exact = lines.reduce((sum, line) => sum + exactThousandths(line), 0);
  return roundHalfUp(exact, SMALLEST_COIN);
}

/** What the subtotals shown lack to add up to the total. */
export const roundingRappen = (lines: readonly Line[]) =>
  lines.reduce((rest, line) => rest - subtotalRappen(line), totalRappen(lines));

/** `1250.00`: an amount as a form field or a spreadsheet holds it. */
export const plainFrancs = (rappen: number) => (rappen / 100).toFixed(2);

/** Not left to Intl, whose Swiss separators differ between engines and their versions. */
export function formatChf(rappen: number, language: Language): string {
  const grouped = (separator: string) => plainFrancs(rappen).replace(/\B(?=(\d{3})+\.)/g, separator);
  return language === 'fr'
    ? `${grouped(NO_BREAK_SPACE)}${NO_BREAK_SPACE}CHF`
    : `CHF${NO_BREAK_SPACE}${grouped('’')}`;
}
