import { button, colourIn, field, offerRow, pick, storedColours, tile } from '@test/offers/editor';
import { asFile, canvas, plainPhoto } from '@test/offers/pictures';
import { expectAccessible } from '@test/support/accessibility';
import { expect, test } from '@test/support/fixtures';

/** The points of a drag from one tile to another, once the row has become a draggable list. */
async function wayBetween(page, from, to) {
  await page.getByTestId('draggable-photos').waitFor();
  const [start, end] = [await tile(page, from).boundingBox(), await tile(page, to).boundingBox()];
  return Array.from({ length: 13 }, (_, step) => ({
    x: start.x + start.width / 2 + ((end.x - start.x) * step) / 12,
    y: start.y + start.height / 2,
  }));
}

test.describe(() => {
  test.use({ hasTouch: true });

  test('photos are ordered by mouse, by finger and by "Make cover", and removed', async ({
    page,
    context,
    shop,
    open,
  }) => {
    const offer = await shop.addOffer({ name: 'Zopf' });
    for (const colour of ['red', 'lime', 'blue'])
      await shop.addPhoto(offer, (await plainPhoto(colour)).buffer);
    await open(`/offers/${offer.id}`);
    const coverIs = (colour) => expect.poll(() => colourIn(button(page, 'Photo 1, Cover'))).toBe(colour);

    const [grip, ...way] = await wayBetween(page, 3, 1);
    await page.mouse.move(grip.x, grip.y);
    await page.mouse.down();
    for (const { x, y } of way) await page.mouse.move(x, y);
    await page.mouse.up();
    await coverIs('blue');

    const finger = await context.newCDPSession(page);
    for (const [step, point] of (await wayBetween(page, 1, 3)).entries()) {
      await finger.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints: [point],
      });
    }
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await coverIs('red');

    await tile(page, 2).click();
    await button(page, 'Next photo').click();
    await expect(page.getByRole('heading', { name: 'Photo 3 of 3' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Make cover').click();
    await coverIs('blue');
    await tile(page, 2).click();
    await button(page, 'Remove').click();
    await button(page, 'Save').click();

    await expect.poll(() => colourIn(offerRow(page, 'Zopf'))).toBe('blue');
    expect(await storedColours(page, shop, 'Zopf')).toEqual(['blue', 'lime']);
  });
});

test('a draft and a failed photo outlive restarts and a lost answer', async ({
  page,
  shop,
  open,
  switches,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await open('/offers/new');
  await field(page, 'Name').fill('Honig');
  await field(page, 'Price in CHF').fill('16,50');
  await pick(page, await plainPhoto('red'));
  await tile(page, 1).waitFor();
  switches.set({ fault: 'lost_answer', only: 'PUT /api/offers' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'What you entered is still here.' })).toBeVisible();

  switches.set({ fault: 'server_error', only: /^POST .*photos$/ });
  await page.clock.install();
  page.once('dialog', (leaving) => leaving.accept());
  await page.goto('/offers');
  await button(page, 'Honig Draft, not saved yet').click();
  await expect(field(page, 'Price in CHF')).toHaveValue('16,50');
  await expect.poll(() => colourIn(tile(page, 1))).toBe('red');
  await field(page, 'Name').fill('Waldhonig');
  await button(page, 'Save').click();

  const row = offerRow(page, 'Waldhonig');
  await expect(row).toContainText('Uploading 1 photo');
  await expect(async () => {
    await page.clock.fastForward(6000);
    await expect(row).toContainText('1 photo not uploaded', { timeout: 100 });
  }).toPass({ intervals: [100] });

  switches.reset();
  await page.reload();
  await expect(row).toContainText('1 photo not uploaded');
  await expect.poll(() => colourIn(row)).toBe('red');
  await row.click();
  await button(page, 'Retry upload').waitFor();
  await expectAccessible(page);
  await button(page, 'Retry upload').click();
  await expect(tile(page, 1)).toHaveAccessibleName('Photo 1, Cover');
  expect(await storedColours(page, shop, 'Waldhonig')).toEqual(['red']);
  expect(await shop.offers()).toHaveLength(1);
});

test('each picked file is stored upright and scaled, or refused with its cause', async ({
  page,
  shop,
  open,
}) => {
  // Orientation 6 turns the stored bottom left corner to the top left.
  const sideways = await canvas('blue', 4000, 3000)
    .composite([{ input: await canvas('red').png().toBuffer(), gravity: 'southwest' }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const offer = await shop.addOffer({ name: 'Zopf' });
  await open(`/offers/${offer.id}`);

  await pick(
    page,
    asFile('sideways.jpg', sideways),
    asFile('clear.png', await canvas('transparent').png().toBuffer(), 'image/png'),
    asFile('small.webp', await canvas('lime', 300, 200).webp().toBuffer(), 'image/webp'),
    asFile('cut.jpg', sideways.subarray(0, sideways.length / 2)),
    asFile('notes.jpg', Buffer.from('Milk, rennet, salt')),
    asFile('logo.svg', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'image/svg+xml'),
    asFile('huge.jpg', await canvas('blue', 9000, 7000).jpeg({ optimiseCoding: false }).toBuffer()),
  );
  const refusal = page.getByRole('alert').filter({ hasText: '4 photos were not added' });
  await expect(refusal).toContainText('cut.jpg: The picture is damaged or incomplete.');
  await expect(refusal).toContainText('notes.jpg: This kind of file cannot be read.');
  await expect(refusal).toContainText('logo.svg: This kind of file cannot be read.');
  await expect(refusal).toContainText('huge.jpg: The picture has more than 60 megapixels.');
  await button(page, 'Save').click();

  await expect.poll(() => storedColours(page, shop, 'Zopf')).toEqual(['red', 'white', 'lime']);
  expect((await shop.offer(offer)).photos).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 800, height: 600 },
    { width: 300, height: 200 },
  ]);
});

test('the camera and the gallery fill an offer up to six photos', async ({ page, shop, open, camera }) => {
  await camera.show('A wheel of cheese');
  const offer = await shop.addOffer({ name: 'Zopf' });
  await open(`/offers/${offer.id}`);

  await button(page, 'Add photo: Camera').click();
  // In a browser, expo-camera reports ready a moment before it has a frame to take.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await button(page, 'Take photo').click();
  await button(page, 'Done').click();
  await pick(page, ...Array(5).fill(await plainPhoto('red')), await plainPhoto('blue'));
  await expect(page.getByText('blue.jpg: An offer holds at most 6 photos.')).toBeVisible();
  await expect(button(page, /^Add photo/)).toHaveCount(0);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await shop.offer(offer)).photos.map(({ width }) => width))
    .toEqual([640, 800, 800, 800, 800, 800]);
});
