import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

/** Fails on any serious or critical finding of axe-core on what the page shows now. */
export async function expectAccessible(page: Page) {
  // Evaluated, since the content security policy lets no script tag in.
  await page.evaluate(axeCore.source);
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, `accessibility of ${page.url()}`).toEqual([]);
}
