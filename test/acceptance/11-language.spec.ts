import { expect, test } from '@test/support/fixtures';

test.use({ locale: 'de-CH' });

test('Language', async ({ page, shop, open }) => {
  const languageOnServer = async () => (await shop.api.get('/me')).language;
  await shop.addSlot();
  await open('/');

  await expect(page.getByRole('tab', { name: 'Angebote' })).toBeVisible();
  await expect(page.getByText(/öffnet in/i).first()).toBeVisible();
  await page.getByRole('button', { name: 'Einstellungen' }).click();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Neue Reservation' })).toBeVisible();
  await expect.poll(languageOnServer).toBe('de');

  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(page.getByRole('heading', { name: 'Impostazioni' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Nuova prenotazione' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  await page.getByRole('button', { name: 'Indietro' }).click();
  await expect(page.getByRole('tab', { name: 'Offerte' })).toBeVisible();
  await expect(page.getByText(/apre (tra|fra)/i).first()).toBeVisible();
  await expect.poll(languageOnServer).toBe('it');

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Offerte' })).toBeVisible();
});
