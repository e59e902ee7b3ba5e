import { fireEvent, screen } from '@testing-library/react-native';

import { Overview } from '@/components/dashboard/Overview';

import { phoneForEachTest } from './phone';

jest.mock('@/components/dashboard/Overview', () => ({ Overview: jest.fn() }));

const phone = phoneForEachTest();

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await phone.wait();
}

test('an outdated link leads to the Dashboard', async () => {
  await phone.open('/no/such/screen');
  await press('Go to the Dashboard');
  expect(screen).toHavePathname('/');
});

test('a screen that crashes can be tried again, still signed in', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  Overview.mockImplementation(() => {
    throw new Error('Broken');
  });
  await phone.open('/');
  expect(screen.getByText(/This screen could not be shown/)).toBeOnTheScreen();

  Overview.mockReset();
  log.mockRestore();
  await press('Try again');
  expect(await screen.findByRole('heading', { name: phone.shop.seller.shopName })).toBeOnTheScreen();
});
