import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import {
  buildAircraftDetail,
  buildRegistrationDetail,
  buildRegistrationSummary,
  buildRegistryDataset,
} from '@test/fixtures/aircraft';
import { mockCamera } from '@test/mockCamera';
import { mockServer } from '@test/mockServer';
import { renderApp, setForeground, setOnline } from '@test/renderApp';

jest.mock('expo-camera', () => jest.requireActual('@test/mockCamera'));
jest.mock('expo-image-picker');
jest.mock('@/core/images', () => ({
  shrinkToJpeg: async (uri, maxSidePx) => `${uri}?maxSidePx=${maxSidePx}`,
}));

const granted = { status: 'granted', granted: true };
const denied = { status: 'denied', granted: false, canAskAgain: false };
const dataset = buildRegistryDataset();
const candidates = [
  { tailNumber: 'N405BJ', registration: buildRegistrationSummary({ tailNumber: 'N405BJ' }) },
  { tailNumber: 'N4058J', registration: null },
];

beforeEach(() => {
  mockCamera.getPermission.mockResolvedValue(granted);
  mockCamera.requestPermission.mockResolvedValue(granted);
  mockCamera.takePictureAsync.mockResolvedValue({ uri: 'file:///camera.jpg' });
  mockServer.onPost('/scan').reply(200, { candidates, dataset });
});

function mockAircraft(tailNumber) {
  const registration = buildRegistrationDetail({ tailNumber });
  mockServer.onGet(`/aircraft/${tailNumber}`).reply(200, buildAircraftDetail({ registration }));
}

function findButton(name) {
  return screen.findByRole('button', { name, disabled: false });
}

async function renderAndTakePhoto() {
  const app = await renderApp({ path: 'scan' });
  await app.user.press(await findButton('Take photo'));
  return app;
}

function findAircraftDetail() {
  return screen.findByText('Weights and fuel');
}

describe('camera permission', () => {
  test('acceptance check 2: with the camera denied, Scan explains and offers manual entry', async () => {
    mockCamera.getPermission.mockResolvedValue(denied);
    mockAircraft('N12345');
    const { user } = await renderApp();

    await user.press(await findButton('Scan'));

    expect(await screen.findByText(/needs the camera to read a tail number/)).toBeVisible();
    await user.type(screen.getByLabelText('Tail number'), 'n-123 45', { submitEditing: true });
    expect(await findAircraftDetail()).toBeVisible();
  });

  test('is requested only after the explanation', async () => {
    mockCamera.getPermission.mockResolvedValue({ status: 'undetermined', granted: false });
    const { user } = await renderApp({ path: 'scan' });
    const button = await findButton('Turn on camera');
    expect(mockCamera.requestPermission).not.toHaveBeenCalled();

    await user.press(button);

    expect(await findButton('Take photo')).toBeVisible();
  });

  test('granted in Settings starts the camera on return', async () => {
    mockCamera.getPermission.mockResolvedValue(denied);
    const { user, services } = await renderApp({ path: 'scan' });

    await user.press(await findButton('Open Settings'));
    await setForeground(false);
    mockCamera.getPermission.mockResolvedValue(granted);
    await setForeground(true);

    expect(services.openSettings).toHaveBeenCalledTimes(1);
    expect(await findButton('Take photo')).toBeVisible();
  });

  test('revoked in Settings shows the explanation on return', async () => {
    await renderApp({ path: 'scan' });
    await findButton('Take photo');

    await setForeground(false);
    mockCamera.getPermission.mockResolvedValue(denied);
    await setForeground(true);

    expect(await screen.findByText('Camera access is off')).toBeVisible();
  });
});

describe('camera', () => {
  test('receives the torch and zoom settings', async () => {
    const { user } = await renderApp({ path: 'scan' });

    await user.press(await findButton('Turn flashlight on'));
    await user.press(await findButton('Zoom in'));

    expect(screen.getByTestId('camera').props).toMatchObject({ enableTorch: true, zoom: 0.125 });
  });

  test('is released in the background', async () => {
    await renderApp({ path: 'scan' });
    await screen.findByTestId('camera');

    await setForeground(false);

    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('is released under another screen', async () => {
    mockAircraft('N12345');
    const { user } = await renderApp({ path: 'scan' });

    await user.press(await findButton('Type the tail number'));
    await user.type(screen.getByLabelText('Tail number'), 'N12345', { submitEditing: true });

    expect(await findAircraftDetail()).toBeVisible();
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('can be restarted after a mount error', async () => {
    const { user } = await renderApp({ path: 'scan' });

    await fireEvent(await screen.findByTestId('camera'), 'mountError');
    await user.press(await findButton('Try again'));

    expect(await findButton('Take photo')).toBeVisible();
  });

  test('reports a failed capture', async () => {
    mockCamera.takePictureAsync.mockRejectedValue(new Error('Capture failed'));
    await renderAndTakePhoto();

    expect(await screen.findByText('Couldn’t get that photo. Try again.')).toBeOnTheScreen();
  });
});

describe('recognition', () => {
  test('uploads a library photo at its reduced size', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///library.heic' }] });
    const { user, services } = await renderApp({ path: 'scan' });

    await user.press(await findButton('Choose a photo'));

    await screen.findByText('N405BJ');
    expect(services.imageFiles.createUploadPart).toHaveBeenCalledWith(
      'file:///library.heic?maxSidePx=1600',
    );
  });

  test('opens the candidate that has the selected year, make and model', async () => {
    mockAircraft('N405BJ');
    const { user } = await renderAndTakePhoto();

    await user.press(await screen.findByText(/1978 Cessna 172N/));

    expect(await findAircraftDetail()).toBeVisible();
  });

  test('labels an unregistered candidate', async () => {
    await renderAndTakePhoto();

    expect(await findButton(/Not in the FAA registry/)).toHaveTextContent(/N4058J/);
  });

  test('does not label a candidate unregistered while the registry is not loaded', async () => {
    mockServer
      .onPost('/scan')
      .reply(200, { candidates, dataset: { ...dataset, state: 'not_loaded' } });
    await renderAndTakePhoto();

    expect(await findButton(/Registration not checked/)).toHaveTextContent(/N4058J/);
  });

  test('opens an unregistered candidate for correction', async () => {
    const { user } = await renderAndTakePhoto();

    await user.press(await findButton(/Not in the FAA registry/));

    expect(screen.getByLabelText('Tail number')).toHaveDisplayValue('N4058J');
  });

  test('lets the user correct a reading', async () => {
    mockAircraft('N4058U');
    const { user } = await renderAndTakePhoto();

    await user.press(await findButton('Edit N4058J'));
    await user.type(screen.getByLabelText('Tail number'), '{Backspace}U', { submitEditing: true });

    expect(await findAircraftDetail()).toBeVisible();
  });

  test('offers a retake when nothing is found', async () => {
    mockServer.onPost('/scan').reply(200, { candidates: [], dataset });
    const { user } = await renderAndTakePhoto();

    await screen.findByText('No tail number found');
    await user.press(await findButton('Retake'));

    expect(await findButton('Take photo')).toBeVisible();
  });

  test.each([
    [503, { code: 'scanner_busy', message: 'Try again.' }, 'The scanner is busy'],
    [500, undefined, 'Couldn’t scan this photo'],
  ])('retries the same photo after status %i', async (status, body, title) => {
    mockServer.onPost('/scan').reply(status, body);
    const { user } = await renderAndTakePhoto();
    await screen.findByText(title);

    mockServer.onPost('/scan').reply(200, { candidates, dataset });
    await user.press(await findButton('Retry this photo'));

    expect(await screen.findByText('N405BJ')).toBeVisible();
    expect(mockCamera.takePictureAsync).toHaveBeenCalledTimes(1);
  });

  test('sends a photo that was taken offline after reconnecting', async () => {
    const { user } = await renderApp({ path: 'scan' });
    await setOnline(false);
    await user.press(await findButton('Take photo'));
    await findButton('Retake');
    expect(screen.getByText("You're offline")).toBeVisible();

    await setOnline(true);

    expect(await screen.findByText('N405BJ')).toBeVisible();
  });
});

describe('manual entry', () => {
  async function renderAndSubmit(text) {
    const { user } = await renderApp({ path: 'scan' });
    await user.press(await findButton('Type the tail number'));
    await user.type(screen.getByLabelText('Tail number'), text, { submitEditing: true });
  }

  test('keeps a number that the registry lacks, with the error beside it', async () => {
    const message = 'N4058J is not in our copy of the FAA registry.';
    mockServer.onGet('/aircraft/N4058J').reply(404, { code: 'not_found', message });

    await renderAndSubmit('N4058J');

    expect(await screen.findByRole('alert', { name: message })).toBeVisible();
    expect(screen.getByLabelText('Tail number')).toHaveDisplayValue('N4058J');
  });

  test('leaves a failed request to Aircraft Detail', async () => {
    mockServer.onGet('/aircraft/N12345').networkErrorOnce();
    mockAircraft('N12345');

    await renderAndSubmit('N12345');

    expect(await findAircraftDetail()).toBeVisible();
  });
});
