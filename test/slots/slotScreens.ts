import type { Locator, Page } from '@playwright/test';

/** Saturday, 13.03.2027, 07:30 in Zurich. */
export const SATURDAY_MORNING = '2027-03-13T06:30:00.000Z';
/** 09:00 on that day. */
export const MARKET_OPENS = '2027-03-13T08:00:00.000Z';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function typeHours(page: Page, start: string, end: string) {
  await field(page, 'Start time').fill(start);
  await field(page, 'End time').fill(end);
}

/** `day` is as the calendar names it, such as `20 March 2027`. */
export async function chooseDay(page: Page, day: string) {
  await button(page, /^Date, /).click();
  await page.getByRole('dialog').getByLabel(` ${day}`).click();
}

export async function chooseFromMenu(page: Page, action: string) {
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
