import { fireEvent, render, screen } from '@testing-library/react-native';
import { LineChart } from './LineChart';

const WIDTH = 300;

function createChart(values, labelPrefix = 'Month') {
  const points = values.map((value, index) => ({ label: `${labelPrefix} ${index}`, value }));
  return (
    <LineChart
      points={points}
      formatValue={value => `¥${value}`}
      formatTick={String}
      summary="Pay"
    />
  );
}

function firePlotEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId('line-chart-plot'), eventName, { nativeEvent });
}

function renderChart(values) {
  render(createChart(values));
  firePlotEvent('layout', { layout: { width: WIDTH } });
}

/** Returns the y coordinates of each unbroken part of the line. */
function getLineHeights() {
  const subpaths = screen.getByTestId('line-chart-line').props.d.split('M').slice(1);
  return subpaths.map(subpath => subpath.split('L').map(point => Number(point.split(' ')[1])));
}

test('equal values draw a flat line inside the chart', () => {
  renderChart([250_000, 250_000, 250_000]);
  const [heights] = getLineHeights();

  expect(new Set(heights).size).toBe(1);
  expect(heights[0]).toBeGreaterThan(40);
  expect(heights[0]).toBeLessThan(120);
});

test('a null value breaks the line', () => {
  renderChart([1, 2, null, 3, 4, 5]);

  expect(getLineHeights().map(heights => heights.length)).toEqual([2, 3]);
});

test('the readout starts at the latest value', () => {
  renderChart([10, 20, null]);

  expect(screen.getByText('¥20')).toBeVisible();
});

test('a touch on a gap reads the nearest value', () => {
  renderChart([10, null, null, 40]);
  firePlotEvent('responderGrant', { locationX: WIDTH / 3 });

  expect(screen.getByText('¥10')).toBeVisible();
});

test('other points reset the readout to the latest value', () => {
  renderChart([10, 20]);
  firePlotEvent('responderGrant', { locationX: 0 });
  screen.rerender(createChart([30, 40], 'Week'));

  expect(screen.getByText('¥40')).toBeVisible();
});
