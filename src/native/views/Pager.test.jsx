import '../../../test/native/mockDeviceLibraries';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Pager } from './Pager';

const onPageChange = jest.fn();
const setPage = jest.fn();

function createPager(pageIndex) {
  return (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text>First</Text>
      <Text>Second</Text>
      <Text>Third</Text>
    </Pager>
  );
}

function emitPageSelected(position) {
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position } });
}

beforeEach(() => {
  render(createPager(0), { createNodeMock: () => ({ setPage }) });
});

test('ignores the event that the native view sends on mount', () => {
  emitPageSelected(0);

  expect(onPageChange).not.toHaveBeenCalled();
});

test('reports a swipe', () => {
  emitPageSelected(1);

  expect(onPageChange.mock.calls).toEqual([[1]]);
});

test('does not scroll again to a page that the user swiped to', () => {
  emitPageSelected(1);

  screen.rerender(createPager(1));

  expect(setPage).not.toHaveBeenCalled();
});

test('scrolls when pageIndex changes', () => {
  screen.rerender(createPager(2));

  expect(setPage.mock.calls).toEqual([[2]]);
});

test('ignores the late event of an earlier pageIndex', () => {
  screen.rerender(createPager(1));
  screen.rerender(createPager(2));

  emitPageSelected(1);
  emitPageSelected(2);

  expect(onPageChange).not.toHaveBeenCalled();
});

test('reports a swipe that interrupts a scroll', () => {
  screen.rerender(createPager(2));

  fireEvent(screen.root, 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'dragging' },
  });
  emitPageSelected(1);

  expect(onPageChange.mock.calls).toEqual([[1]]);
});
