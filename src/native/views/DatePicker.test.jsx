import '../../../test/native/mockDeviceLibraries';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from '../../../test/native/setPlatform';
import { DatePicker } from './DatePicker';

const onChange = jest.fn();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openPicker(props) {
  render(
    <DatePicker
      mode="date"
      value="2027-01-08"
      displayValue="Jan 8, 2027"
      accessibilityLabel="Due date"
      language="en"
      colorScheme="light"
      onChange={onChange}
      {...props}
    />,
  );
  pressButton('Due date');
}

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => setPlatform('android'));

  test('exposes the display value to screen readers', () => {
    openPicker();

    expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: 'Jan 8, 2027' });
  });

  test('opens the dialog with local dates', () => {
    openPicker({ minimumDate: '2027-01-07', maximumDate: '2027-01-31' });

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: new Date(2027, 0, 8),
      minimumDate: new Date(2027, 0, 7),
      maximumDate: new Date(2027, 0, 31, 23, 59, 59, 999),
    });
  });

  test('opens on the minimum date when the value precedes it', () => {
    openPicker({ minimumDate: '2027-02-01' });

    expect(getDialogOptions().value).toEqual(new Date(2027, 1, 1));
  });

  test('opens on the current time when the value is empty', () => {
    const startTimestamp = Date.now();

    openPicker({ value: '' });

    expect(getDialogOptions().value.getTime()).toBeGreaterThanOrEqual(startTimestamp);
  });

  test('opens on the given time of day', () => {
    openPicker({ mode: 'time', value: '20:30' });

    expect(getDialogOptions().value.toTimeString()).toMatch(/^20:30/);
  });

  test.each([
    ['date', '2027-01-08', '2027-03-14'],
    ['time', '20:30', '23:05'],
  ])('reports the confirmed %s', (mode, value, expectedValue) => {
    openPicker({ mode, value });

    act(() => getDialogOptions().onValueChange({}, new Date(2027, 2, 14, 23, 5)));

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });
});

describe('on iOS', () => {
  function selectDate(date) {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  }

  beforeEach(() => setPlatform('ios'));

  test('reports the selection on Done', () => {
    openPicker();
    selectDate(new Date(2027, 0, 20));

    pressButton('Done');

    expect(onChange.mock.calls).toEqual([['2027-01-20']]);
  });

  test('discards the selection on Cancel', () => {
    openPicker();
    selectDate(new Date(2027, 0, 20));

    pressButton('Cancel');

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each(['Done', 'Cancel'])('closes the sheet on %s', name => {
    openPicker();

    pressButton(name);

    expect(screen.queryByText(name)).not.toBeOnTheScreen();
  });

  test("labels the sheet in the app's language", () => {
    openPicker({ language: 'ja' });

    expect(screen.getByRole('button', { name: '完了' })).toBeOnTheScreen();
  });
});
