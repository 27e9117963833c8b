import { act, screen } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';

import { PermissionDeniedError } from '@/shared/services';
import { pressButton, renderScreen } from '@/shared/testing';
import { Button } from '@/shared/ui';

import {
  PhotoFailureBanner,
  StoredAudio,
  StoredPhoto,
  useIsMicrophoneInUse,
  usePhotoPicker,
} from '..';

const DOWNLOAD_ROUTES = { 'GET /media/{id}': () => new Response('content') };

beforeEach(() => useIsMicrophoneInUse.setState(false));

async function renderPhotoPicker() {
  const onPhoto = jest.fn();
  function PickerScreen() {
    const picker = usePhotoPicker(onPhoto);
    return (
      <>
        <Button {...picker.cameraAction} />
        <PhotoFailureBanner picker={picker} />
      </>
    );
  }
  const { services } = await renderScreen(PickerScreen);
  return { onPhoto, services, takePhoto: jest.mocked(services.camera.takePhoto) };
}

test('a cancelled camera gives no photo', async () => {
  const { onPhoto, takePhoto } = await renderPhotoPicker();
  takePhoto.mockResolvedValue(null);

  await pressButton('Take a photo');

  expect(onPhoto).not.toHaveBeenCalled();
});

test('a denied camera leads to the settings', async () => {
  const { services, takePhoto } = await renderPhotoPicker();
  takePhoto.mockRejectedValue(new PermissionDeniedError('camera'));
  await pressButton('Take a photo');

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('a denied camera offers the gallery', async () => {
  const { onPhoto, takePhoto } = await renderPhotoPicker();
  takePhoto.mockRejectedValue(new PermissionDeniedError('camera'));
  await pressButton('Take a photo');

  await pressButton('Choose from gallery');

  expect(onPhoto).toHaveBeenCalledTimes(1);
});

test('a camera error is shown', async () => {
  const { takePhoto } = await renderPhotoPicker();
  takePhoto.mockRejectedValue(new Error('No camera'));

  await pressButton('Take a photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not get the photo/);
});

test('a stored photo opens on the whole screen', async () => {
  await renderScreen(() => <StoredPhoto mediaKey="media-1" />, { routes: DOWNLOAD_ROUTES });

  await pressButton('Open the photo');

  expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const { server } = await renderScreen(() => <StoredPhoto mediaKey="media-1" />);
  Object.assign(server.routes, DOWNLOAD_ROUTES);

  await pressButton(/did not load/);

  expect(await screen.findByRole('button', { name: 'Open the photo' })).toBeOnTheScreen();
});

test('a stored voice note plays', async () => {
  await renderScreen(() => <StoredAudio mediaKey="media-1" durationSeconds={3} />, {
    routes: DOWNLOAD_ROUTES,
  });

  await pressButton('Play the voice note');

  expect(jest.mocked(useAudioPlayer).mock.results.at(-1)?.value.play).toHaveBeenCalled();
});

test('a stored voice note cannot play during a recording', async () => {
  await renderScreen(() => <StoredAudio mediaKey="media-1" durationSeconds={3} />, {
    routes: DOWNLOAD_ROUTES,
  });

  act(() => useIsMicrophoneInUse.setState(true));

  expect(screen.getByRole('button', { name: 'Play the voice note' })).toBeDisabled();
});
