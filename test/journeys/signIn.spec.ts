import { expect, test } from '@test/support/fixtures';
import { button, expectAccessibleInBothThemes } from '@test/support/reservations';
import { submitSignIn } from '@test/support/signIn';

test('each reason for not getting in has its own message', async ({ page, shop, switches }) => {
  const problem = page.getByRole('alert');
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(problem).toHaveText(['Enter your e-mail address.', 'Enter your password.']);
  await expect(page.getByLabel('E-mail')).toHaveAttribute('autocomplete', 'username');
  await expect(page.getByLabel('Password')).toHaveAttribute('autocomplete', 'current-password');

  await submitSignIn(page, { email: shop.email, password: 'not the right one' });
  await expect(problem).toHaveText('Wrong e-mail or password.');
  await expectAccessibleInBothThemes(page);

  await shop.setLocked(true);
  await submitSignIn(page, shop);
  await expect(problem).toContainText('This account is locked.');
  await shop.setLocked(false);

  switches.set({ fault: 'offline' });
  await submitSignIn(page, shop);
  await expect(problem).toContainText('No connection.');
  switches.reset();

  await submitSignIn(page, { email: ` ${shop.email.toUpperCase()} `, password: shop.password });
  await expect(page.getByRole('heading', { name: shop.seller.shopName })).toBeVisible();
});

test('a link opened while signed out resumes after signing in, which lasts a restart', async ({
  page,
  shop,
}) => {
  const { id, code } = await shop.reserve();
  await page.goto(`/reservations/${id}`);
  await submitSignIn(page, shop);
  await expect(page.getByRole('heading', { name: code })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: code })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('article')).toContainText(code);
});

test('a resumed link keeps its filter', async ({ page, shop }) => {
  await shop.reserveMany(2, { status: 'ready' });
  await page.goto('/reservations?status=ready&q=k%C3%A4thi%20m');
  await submitSignIn(page, shop);
  await expect(page.getByRole('searchbox')).toHaveValue('käthi m');
  await expect(page.getByRole('radio', { name: 'Ready 1' })).toBeChecked();
});
