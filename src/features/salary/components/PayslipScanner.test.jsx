import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFakeBackend, FAKE_PAYSLIP } from '../../../../dev/fakeBackend';
import { createTestServices } from '../../../../test/support/createTestServices';
import {
  advanceTime,
  changeAppState,
  press,
  runAndSettle,
  typeText,
} from '../../../../test/support/renderApp';
import { readStoredMonths, renderSalary } from '../../../../test/support/renderSalary';
import { API_ERROR_CODES, ApiError } from '../../../api';

const FAILURE_MESSAGE = "Couldn't read the payslip; please enter manually.";
const UNREAD_HINT = /^Not read from the payslip/;
const IMAGE = { uri: 'file:///cache/payslip.jpg', name: 'payslip.jpg', type: 'image/jpeg' };
const EMPTY_PAYSLIP = Object.fromEntries(Object.keys(FAKE_PAYSLIP).map(name => [name, null]));
const DELAY_MS = 5000;

let services;
let capturePhoto;

function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ capturePhoto }));
  return <View testID="camera" {...props} />;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) });
  capturePhoto = jest.fn(async () => IMAGE);
  services = createTestServices({
    backend: { ...createFakeBackend(), scanPayslip: jest.fn(async () => FAKE_PAYSLIP) },
  });
  services.photos.pickImage.mockResolvedValue({ status: 'picked', image: IMAGE });
  await renderSalary({ services, views: { Camera } });
  await press('Add month');
});

const getField = label => screen.getByLabelText(label);

/** Makes `mock` resolve to `value` after DELAY_MS, even if it has been aborted. */
function delayResult(mock, value) {
  mock.mockImplementation(() => new Promise(resolve => setTimeout(resolve, DELAY_MS, value)));
}

async function startScan(sourceName) {
  await press('Scan payslip');
  await press(sourceName);
}

function fireCameraEvent(eventName) {
  return runAndSettle(() => fireEvent(screen.getByTestId('camera'), eventName));
}

describe('before a photo', () => {
  test.each(['offline', 'failing'])(
    'a backend that is %s gives the message on the tap',
    async mode => {
      services.backend.setMode(mode);
      await press('Scan payslip');

      expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
      expect(screen.queryByLabelText('Choose photo')).toBeNull();
    },
  );

  test('the choice of source says what happens to the image', async () => {
    await press('Scan payslip');

    expect(screen.getByText(/sent to the server to be read, and is not kept/)).toBeOnTheScreen();
  });

  test.each(['denied', 'unavailable'])(
    'a camera that is %s offers the photo picker',
    async permission => {
      services.camera.requestPermission.mockResolvedValue(permission);
      await startScan('Use camera');
      await press('Choose photo');

      expect(getField('Take-home')).toHaveDisplayValue('270,500');
    },
  );

  test('denied photo access falls back to manual entry', async () => {
    services.photos.pickImage.mockResolvedValue({ status: 'denied' });
    await startScan('Choose photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Photo access is off.*manually/);

    await typeText('Take-home', '250000');
    await press('Save');
    expect(await readStoredMonths(services)).toMatchObject([
      { takeHome: 250_000, source: 'manual' },
    ]);
  });

  test('a failing photo picker gives the message', async () => {
    services.photos.pickImage.mockRejectedValue(new Error('The photo picker failed'));
    await startScan('Choose photo');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test.each(['Cancel', 'Choose photo'])('cancelling through %j is silent', async buttonName => {
    services.photos.pickImage.mockResolvedValue({ status: 'cancelled' });
    await startScan(buttonName);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(services.backend.scanPayslip).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  test('sends the photo that it takes', async () => {
    await startScan('Use camera');
    await press('Take photo');

    expect(services.backend.scanPayslip.mock.calls).toEqual([[IMAGE, expect.anything()]]);
  });

  test('closes on Android back and leaves the form as it was', async () => {
    await typeText('Base', '123');
    await startScan('Use camera');
    await fireCameraEvent('requestClose');

    expect(screen.queryByTestId('camera')).toBeNull();
    expect(getField('Base')).toHaveDisplayValue('123');
  });

  test('stops in the background', async () => {
    await startScan('Use camera');
    await changeAppState('background');

    expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
  });

  test('offers the photo picker after an error', async () => {
    await startScan('Use camera');
    await fireCameraEvent('error');

    expect(screen.getByLabelText('Choose photo')).toBeVisible();
  });
});

describe('the result', () => {
  test('is stored only after Save', async () => {
    await startScan('Choose photo');
    expect(await readStoredMonths(services)).toEqual([]);

    await press('Save');
    expect(await readStoredMonths(services)).toMatchObject([
      { ...FAKE_PAYSLIP, incentive: 0, source: 'ocr' },
    ]);
  });

  test('is not discarded without a question', async () => {
    await startScan('Choose photo');
    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('marks an unread field until it is edited', async () => {
    await startScan('Choose photo');
    expect(screen.getByHintText(UNREAD_HINT)).toHaveAccessibleName('Incentive');

    await typeText('Incentive', '0');
    expect(screen.queryByText(UNREAD_HINT)).toBeNull();
  });

  test('never erases typed input with a null', async () => {
    await typeText('Incentive', '5000');
    await startScan('Choose photo');

    expect(getField('Incentive')).toHaveDisplayValue('5000');
  });

  test('is a failure when every field is null', async () => {
    services.backend.scanPayslip.mockResolvedValue(EMPTY_PAYSLIP);
    await startScan('Choose photo');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
    expect(screen.queryByText(UNREAD_HINT)).toBeNull();
  });

  test('is a failure after a timeout', async () => {
    services.backend.scanPayslip.mockRejectedValue(new ApiError(API_ERROR_CODES.timeout));
    await startScan('Choose photo');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });
});

describe('while reading', () => {
  beforeEach(async () => {
    delayResult(services.backend.scanPayslip, FAKE_PAYSLIP);
    await startScan('Choose photo');
  });

  test('the photo is shown', () => {
    expect(screen.getByLabelText('Your payslip')).toHaveProp('source', { uri: IMAGE.uri });
  });

  test.each(['Cancel', 'Back'])('%s aborts the request', async buttonName => {
    await press(buttonName);

    expect(services.backend.scanPayslip.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('a reply after Cancel is ignored silently', async () => {
    await press('Cancel');
    await advanceTime(DELAY_MS);

    expect(getField('Take-home')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the cached photo is deleted', () => {
  const expectOneDeletion = () =>
    expect(services.photos.discardImage.mock.calls).toEqual([[IMAGE]]);

  test.each([
    ['a result', async () => FAKE_PAYSLIP],
    ['an empty result', async () => EMPTY_PAYSLIP],
    ['a refusal', () => Promise.reject(new ApiError(API_ERROR_CODES.rateLimited))],
  ])('after %s', async (_, scanPayslip) => {
    services.backend.scanPayslip.mockImplementation(scanPayslip);
    await startScan('Choose photo');

    expectOneDeletion();
  });

  test.each(['Cancel', 'Back'])('after %s', async buttonName => {
    delayResult(services.backend.scanPayslip, FAKE_PAYSLIP);
    await startScan('Choose photo');
    await press(buttonName);
    await advanceTime(DELAY_MS);

    expectOneDeletion();
  });

  test('unsent, when the camera closes during the capture', async () => {
    delayResult(capturePhoto, IMAGE);
    await startScan('Use camera');
    await press('Take photo');
    await press('Close camera');
    await advanceTime(DELAY_MS);

    expectOneDeletion();
    expect(services.backend.scanPayslip).not.toHaveBeenCalled();
  });
});

test('a failed deletion is reported and keeps the result', async () => {
  services.photos.discardImage.mockRejectedValue(new Error('unlink failed'));
  await startScan('Choose photo');

  expect(screen.getByText(/^Couldn't delete the temporary copy/)).toBeOnTheScreen();
  expect(getField('Take-home')).toHaveDisplayValue('270,500');
});
