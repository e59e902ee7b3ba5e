import { expect, test } from '@test/support/fixtures';

test('"Use here" also gets past a tab that does not answer', async ({ page, context, open }) => {
  const asleep = await context.newPage();
  await asleep.goto('/api/health');
  await asleep.evaluate(
    () =>
      new Promise((held) =>
        navigator.locks.request('gerla.workingTab', () => new Promise(() => held(null))).catch(held),
      ),
  );

  await open('/reservations');
  await page.getByRole('button', { name: 'Use here' }).click();
  await expect(page.getByText('No reservations yet')).toBeVisible();
});

test('a page without Web Locks, as on plain http, says what it needs', async ({ page }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.locks;
    delete Navigator.prototype.serviceWorker;
    delete Crypto.prototype.randomUUID;
  });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Gerla needs a secure address' })).toBeVisible();
});
