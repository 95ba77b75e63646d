import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { createDailyPoints } from '../../../test/historyRoute';
import { renderChart } from '../../../test/renderChart';
import { calculateChange } from '../../domain/history/change';
import { Decimal } from '../../domain/money/decimal';
import { LIGHT_COLORS, SERIES_COLORS } from '../../theme/colors';
import { ChangeText } from './ChangeText';
import { DonutChart } from './DonutChart';
import { LineChart } from './LineChart';
import { Sparkline } from './Sparkline';

const POINTS = createDailyPoints('2027-01-01', [41_000, 39_500, 46_500, 44_000]);
const OVERLAYS = {
  stepLine: {
    label: 'Invested',
    points: createDailyPoints('2027-01-01', [40_000, 40_000, 42_000, 42_000]),
  },
  referenceLine: { label: 'Average', value: 43_000 },
  markers: [
    { ...POINTS[1], kind: 'buy' },
    { ...POINTS[2], kind: 'sell' },
  ],
};

function renderLineChart(props) {
  return renderChart(
    <LineChart
      label="Value"
      points={POINTS}
      status="ready"
      onRetry={jest.fn()}
      formatValue={(date) => `$${date.at(-1)}`}
      {...props}
    />,
  );
}

function getPathProps(name) {
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props[name]);
}

/** Victory's defaults are DOM elements such as `g`, which a browser draws and a phone rejects. */
function findDomElements() {
  return screen.root.findAll(({ type }) => typeof type === 'string' && /^[a-z]/.test(type));
}

function fireDragEvent(handlerName, x) {
  act(() => getByGestureTestId('chart-drag').handlers[handlerName]({ x }));
}

describe('LineChart', () => {
  it('summarizes the series for screen readers', async () => {
    await renderLineChart();

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Value: from $1 on 1 Jan 2027 to $4 on 4 Jan 2027. Low $2, high $3.',
    );
  });

  it('labels both axes', async () => {
    await renderLineChart();

    expect(screen.getByRole('img')).toHaveTextContent(
      ['40k', '42k', '44k', '46k', '1 Jan', '3 Jan', '4 Jan'].join(''),
    );
  });

  it('draws the series, the step line and the reference line', async () => {
    await renderLineChart(OVERLAYS);

    const { gain, textSecondary, accent } = LIGHT_COLORS;
    expect(getPathProps('stroke')).toEqual(expect.arrayContaining([gain, textSecondary, accent]));
  });

  it('draws buy and sell markers', async () => {
    await renderLineChart(OVERLAYS);

    expect(getPathProps('fill').slice(-2)).toEqual([LIGHT_COLORS.gain, LIGHT_COLORS.loss]);
  });

  it('renders no DOM element', async () => {
    await renderLineChart(OVERLAYS);

    expect(findDomElements()).toHaveLength(0);
  });

  it('says in the legend that a distant reference line is not drawn', async () => {
    await renderLineChart({ referenceLine: { label: 'Average', value: 100 } });

    expect(screen.getByText('Average (below the chart)')).toBeOnTheScreen();
  });

  it('shows the date, the value and the detail under a drag', async () => {
    await renderLineChart({ formatDetail: () => 'Invested $9' });

    fireDragEvent('onStart', 110);

    expect(screen.getByRole('img')).toHaveTextContent(/2 Jan 2027\$2Invested \$9$/);
  });

  it('plays one haptic tick for each date that a drag reaches', async () => {
    const { haptics } = await renderLineChart();

    for (const x of [10, 20, 110, 120]) fireDragEvent('onUpdate', x);

    expect(haptics.playTick).toHaveBeenCalledTimes(2);
  });

  it('hides the value when the drag ends', async () => {
    await renderLineChart();
    fireDragEvent('onStart', 110);

    fireDragEvent('onEnd');

    expect(screen.queryByText('$2')).not.toBeOnTheScreen();
  });

  it('shows a skeleton while the first points load', async () => {
    await renderLineChart({ points: [], status: 'loading' });

    expect(screen.getByRole('progressbar', { name: 'Loading the chart' })).toBeOnTheScreen();
  });

  it.each([
    [1, 'ready', 'Not enough data'],
    [1, 'offline', "You're offline"],
    [1, 'failed', "Couldn't load the chart"],
    [2, 'offline', "You're offline, so some days may be missing."],
    [2, 'failed', "Some days couldn't be loaded."],
  ])('with %d points and the status %s shows "%s"', async (pointCount, status, expectedText) => {
    await renderLineChart({ points: POINTS.slice(0, pointCount), status });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a retry below a partial chart', async () => {
    const onRetry = jest.fn();
    await renderLineChart({ status: 'failed', onRetry });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});

describe('Sparkline', () => {
  it.each([
    [[1, 2], 'gain'],
    [[2, 1], 'loss'],
    [[100, 99.999], 'textSecondary'],
  ])('draws %j in the %s colour', async (values, colorName) => {
    await renderChart(<Sparkline points={createDailyPoints('2027-01-01', values)} />);

    expect(getPathProps('stroke')).toContain(LIGHT_COLORS[colorName]);
  });
});

describe('DonutChart', () => {
  it('colours the slices in the order of SERIES_COLORS', async () => {
    await renderChart(<DonutChart values={[10, 70, 20]} />);

    expect(getPathProps('fill')).toEqual(SERIES_COLORS.slice(0, 3));
  });

  it('renders no DOM element', async () => {
    await renderChart(<DonutChart values={[10, 90]} />);

    expect(findDomElements()).toHaveLength(0);
  });
});

describe('ChangeText', () => {
  it.each([
    [200, 210, 'USD', '▲ $10.00 (5.00%) today', 'Up $10.00 (5.00%) today'],
    [200, 190, undefined, '▼ 5.00% today', 'Down 5.00% today'],
  ])(
    'shows %d to %d in %s as "%s", read as "%s"',
    async (start, end, currencyCode, expectedText, name) => {
      const change = calculateChange(new Decimal(start), new Decimal(end));

      await renderChart(<ChangeText change={change} currencyCode={currencyCode} suffix="today" />);

      expect(screen.getByRole('img', { name })).toHaveTextContent(expectedText);
    },
  );

  it('replaces a missing figure and its suffix with unavailableText', async () => {
    await renderChart(<ChangeText change={null} suffix="today" unavailableText="No data" />);

    expect(screen.getByText('No data')).toBeOnTheScreen();
  });
});
