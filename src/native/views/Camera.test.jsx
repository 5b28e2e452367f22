import '../../../test/native/mockDeviceLibraries';

import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';

import { Camera } from './Camera';

const photoOutput = { capturePhotoToFile: async () => ({ filePath: '/container/tmp/4F2A.jpeg' }) };

beforeEach(() => {
  usePhotoOutput.mockReturnValue(photoOutput);
});

test('connects a JPEG output to the back camera', () => {
  render(<Camera isActive />);

  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({ containerFormat: 'jpeg' }));
  expect(screen.root.props).toMatchObject({
    device: 'back',
    outputs: [photoOutput],
    isActive: true,
  });
});

test('captures a file part with a file:// URI', async () => {
  const ref = createRef();
  render(<Camera ref={ref} isActive />);

  expect(await ref.current.capturePhoto()).toEqual({
    uri: 'file:///container/tmp/4F2A.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('reports a session error', () => {
  const onError = jest.fn();
  const error = new Error('Camera in use');
  render(<Camera isActive onError={onError} />);

  screen.root.props.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
