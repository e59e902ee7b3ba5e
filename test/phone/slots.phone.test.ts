import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { phoneForEachTest } from './phone';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const phone = phoneForEachTest();

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await phone.wait();
}

test('the countdown is right the moment the app returns to the foreground', async () => {
  await phone.shop.addSlot({ startsAt: new Date(Date.now() + 90 * 60_000).toISOString() });
  await phone.open('/');
  await screen.findByText('opens in 1 h 30 min');

  jest.setSystemTime(Date.now() + 20 * 60_000);
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('active');
  });

  expect(screen.getByText('opens in 1 h 10 min')).toBeOnTheScreen();
  await phone.wait();
});

test('a slot is planned, then closed without signal', async () => {
  await phone.open('/slots');
  await press('Plan a pick-up');
  fireEvent.changeText(await screen.findByLabelText('End time'), '12,30');
  await press('Save');
  await waitFor(() => expect(screen).toHavePathname('/slots'));

  phone.setOnline(false);
  await press(/^Open for bookings/, 'switch');
  expect(screen.getByRole('button', { name: '09:00–12:30' })).toHaveTextContent(/closed/);

  phone.setOnline(true);
  await phone.wait(30_000);
  expect(await phone.shop.slots()).toMatchObject([{ state: 'closed' }]);
});

test('a slot is deleted from its editor', async () => {
  const slot = await phone.shop.addSlot();
  await phone.open(`/slots/${slot.id}/edit`);
  await press('More actions');
  await press(/^Delete slot/);
  await phone.wait(1000);
  await press('Delete slot');

  await waitFor(() => expect(screen).toHavePathname('/slots'));
  expect(await phone.shop.slots()).toEqual([]);
});

test('the packing list prints on A4, and closing the print dialog is no failure', async () => {
  const { slotId, code } = await phone.shop.reserve();
  await phone.open(`/slots/${slotId}?view=packing`);

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('Print packing list');
  expect(printAsync.mock.lastCall).toMatchObject([
    { html: expect.stringContaining(code), width: 595, height: 842 },
  ]);
  expect(screen.queryByText(/Printing did not work/)).toBeNull();

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await press('Print packing list');
  expect(screen.getByText(/Printing did not work/)).toBeOnTheScreen();
});

test('reports reach the share sheet as named files, and only the last one stays on the phone', async () => {
  const { slotId, code } = await phone.shop.reserve();
  const rendered = new File(Paths.cache, 'rendered.pdf');
  rendered.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: rendered.uri });
  await phone.open(`/slots/${slotId}?view=packing`);

  await press('Share packing list');
  const [pdf, { mimeType }] = shareAsync.mock.lastCall;
  expect(pdf).toMatch(/^file:.*\/packing-list-[\d-]+\.pdf$/);
  expect([mimeType, await new File(pdf).text()]).toEqual(['application/pdf', '%PDF']);

  await press('Takings', 'radio');
  await press('Export CSV');
  expect(shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(/takings-[\d-]+\.csv$/),
    { mimeType: 'text/csv' },
  ]);
  const csv = Buffer.from(await new File(shareAsync.mock.lastCall[0]).bytes());
  expect(csv.toString()).toMatch(new RegExp(`^\uFEFFDate;.*${code}`, 's'));
  expect([rendered.exists, new File(pdf).exists]).toEqual([false, false]);
});
