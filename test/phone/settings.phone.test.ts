import { fireEvent, screen } from '@testing-library/react-native';

import { phoneForEachTest } from './phone';

const phone = phoneForEachTest();

test('a build without a push channel says so', async () => {
  await phone.open('/settings');
  expect(await screen.findByText(/sends no notifications or reminders/)).toBeOnTheScreen();
});

test('the default location is edited in a sheet', async () => {
  await phone.open('/settings');
  fireEvent.press(await screen.findByRole('button', { name: /Default location/ }));
  fireEvent.changeText(await screen.findByLabelText('Location'), 'Münsterplatz');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await phone.wait();
  expect(await phone.shop.api.get('/me')).toMatchObject({ defaultLocation: 'Münsterplatz' });
});
