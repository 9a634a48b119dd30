import { screen } from '@testing-library/react-native';
import { openNewSubtest, openSession } from '../../../../dev/testing/openScreens';
import { listPhotoFileNames } from '../../../../dev/testing/testServices';

const denyAccess = async () => ({ status: 'denied' });
const getCanvas = () => screen.getByRole('img', { name: 'Drawing area' });

async function openPhotoStep(pickerOverrides) {
  const app = await openNewSubtest('structure', { logError: jest.fn() });
  Object.assign(app.services.photoPicker, pickerOverrides);
  return app;
}

test('still offers the gallery when the camera is denied', async () => {
  const { user } = await openPhotoStep({ takePhoto: denyAccess });
  await user.pressButton('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/is not allowed to use the camera/);

  await user.pressButton('Choose from gallery');

  expect(getCanvas()).toBeOnTheScreen();
});

test('links to Settings when the camera and the gallery are denied', async () => {
  const { user, services } = await openPhotoStep({
    takePhoto: denyAccess,
    choosePhoto: denyAccess,
  });
  await user.pressButton('Take photo');
  await user.pressButton('Choose from gallery');

  await user.pressButton('Open Settings');

  expect(screen.getByText('This test needs a photo')).toBeOnTheScreen();
  expect(services.links.openAppSettings).toHaveBeenCalledTimes(1);
});

test('stays on the step when the camera is cancelled', async () => {
  const { user } = await openPhotoStep({ takePhoto: async () => ({ status: 'cancelled' }) });

  await user.pressButton('Take photo');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('shows an error when the photo cannot be stored', async () => {
  const { user, services } = await openPhotoStep();
  services.images.encodeJpeg = () => Promise.reject(new Error('No space left'));

  await user.pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('recovers the photo after Android has killed the app behind the camera', async () => {
  const { user, services, restartApp } = await openPhotoStep({
    takePhoto: () => new Promise(() => {}),
  });
  await user.pressButton('Take photo');
  services.photoPicker.getPendingPhotoUri = async () =>
    (await services.photoPicker.choosePhoto()).uri;

  await restartApp();
  await user.pressButton(/Continue test/);

  expect(getCanvas()).toBeOnTheScreen();
});

describe('replacing the photo of a saved result', () => {
  async function replacePhoto() {
    const app = await openSession({ depthsCm: [25], layers: ['00000', '22222'] });
    const [savedFileName] = await listPhotoFileNames(app.services);
    await app.user.pressButton('Edit: Soil structure test');
    await app.user.pressButton('Change photo');
    await app.user.pressButton('Take photo');
    return { ...app, savedFileName };
  }

  test('keeps the lines and the answers', async () => {
    const { user } = await replacePhoto();

    await user.pressButton('Describe 2 layers');

    expect(screen.getByText('25+ cm · Very poor')).toBeOnTheScreen();
  });

  test('deletes the old file on Save', async () => {
    const { user, services, savedFileName } = await replacePhoto();

    await user.pressButton('Describe 2 layers');
    await user.pressButton('Save');

    expect(await listPhotoFileNames(services)).toEqual([
      expect.not.stringContaining(savedFileName),
    ]);
  });

  test('deletes the new file on Discard changes', async () => {
    const { user, services, savedFileName } = await replacePhoto();

    await user.pressButton('More options');
    await user.pressButton('Discard changes');
    await user.pressButton('Discard');

    expect(await listPhotoFileNames(services)).toEqual([savedFileName]);
  });
});
