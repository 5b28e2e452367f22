// Import this before any module from src/native. Tests set the return values that they need.
import './textToSpeechMock';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/container/cache', DocumentDir: '/container/Documents' },
  FileSystem: {
    appendFile: jest.fn(),
    exists: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

jest.mock('react-native-pager-view', () => ({ __esModule: true, default: 'PagerView' }));

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));

jest.mock('react-native-vision-camera', () => ({
  Camera: 'CameraPreview',
  CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
});
