import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { preparePhoto } from '@/services/photos/preparePhoto';

import { phoneForEachTest } from './phone';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///Camera/shot.jpg' }),
      }));
      useEffect(onCameraReady, [onCameraReady]);
      return null;
    },
  };
});

const ONE_PIXEL = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
    'base64',
  ),
);

const phone = phoneForEachTest();
const keptFiles = () => new Directory(Paths.document, 'photos', phone.shop.seller.id).list();

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await phone.wait();
}

/** As the native module does: every rendering is an object to release, and every save a new file in the cache. */
function manipulatorFor(upright, bytesAt = (_quality) => ONE_PIXEL) {
  const release = jest.fn();
  const saveAsync = jest.fn(async ({ compress }) => {
    const file = new File(Paths.cache, `${Math.random()}.jpg`);
    file.write(bytesAt(compress));
    return { uri: file.uri };
  });
  const context = {
    release,
    resize: jest.fn(() => context),
    renderAsync: async () => ({ ...upright, saveAsync, release }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, saveAsync, release };
}

// React Native's networking reads a part's file from its `uri`. Node's takes only blobs.
const { append } = FormData.prototype;
jest.spyOn(FormData.prototype, 'append').mockImplementation(function (name, part) {
  append.call(this, name, part.uri ? new Blob([new File(part.uri).bytesSync()], { type: part.type }) : part);
});

test('photos from the gallery and the camera outlive the app being closed, and go out from their files', async () => {
  const { resize, saveAsync } = manipulatorFor({ width: 3024, height: 4032 });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///ImagePicker/1.heic', width: 4032, height: 3024, mimeType: 'image/heic' }],
  });
  await phone.open('/offers');
  await press('Create offer');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Alpkäse');
  fireEvent.changeText(screen.getByLabelText('Price in CHF'), '32,50');

  await press('Add photo: Gallery');
  await screen.findByRole('button', { name: 'Photo 1, Cover', busy: false });
  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([{ mediaTypes: 'images', selectionLimit: 6 }]);
  expect(resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });

  await press('Add photo: Camera');
  await press('Take photo');
  await screen.findByText('2 of 6 photos');
  await waitFor(() => expect(keptFiles()).toHaveLength(2));
  await phone.quit();
  expect(Paths.cache.list()).toEqual([]);

  await phone.open('/offers');
  await press(/Draft, not saved yet/);
  await press('Photo 2');
  await press('Make cover');
  const [picked, shot] = keptFiles().map(({ name }) => ({ id: name.replace('.jpg', '') }));
  await press('Save');

  await waitFor(
    async () =>
      expect(await phone.shop.offers()).toMatchObject([{ priceRappen: 3250, photos: [shot, picked] }]),
    { timeout: 60_000 },
  );
  expect(screen).toHavePathname('/offers');
  await waitFor(() => expect(keptFiles()).toEqual([]));
});

test('the list changes a stock, and an offer is paused without signal', async () => {
  const offer = await phone.shop.addOffer({ name: 'Zopf', stock: 4 });
  await phone.open('/offers');
  await press('Change stock: Zopf');
  await press('Increase Stock');
  await press('Save');
  await press(/5 in stock/);

  phone.setOnline(false);
  await press('More actions');
  await press(/^Pause/);
  await screen.findByText(/This offer is paused/);
  phone.setOnline(true);
  await phone.wait(31_000);
  expect(await phone.shop.offer(offer)).toMatchObject({ stock: 5, status: 'paused' });
});

test('a detailed photo is compressed until it is small, and its bitmaps are released', async () => {
  const { release } = manipulatorFor(
    { width: 8000, height: 6000 },
    (quality) => new Uint8Array(quality * 800_000),
  );
  expect(new File(await preparePhoto({ uri: 'file:///hay.jpg' })).size).toBe(480_000);
  expect(release).toHaveBeenCalledTimes(3);
});

test('a PNG keeps its transparency for the server, and is not enlarged', async () => {
  const { resize, saveAsync } = manipulatorFor({ width: 300, height: 200 });
  await preparePhoto({ uri: 'file:///logo.png', mimeType: 'image/png' });
  expect(resize).toHaveBeenCalledWith({ width: 300, height: 200 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'webp', compress: 0.8 });
});

test('a duplicate’s photo is downloaded before it is read', async () => {
  manipulatorFor({ width: 1600, height: 1200 });
  await preparePhoto({ uri: 'https://gerla.example/api/photos/1/full.jpg' });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringContaining(Paths.cache.uri));
});
