import fc from 'fast-check';

import { buildSegments } from './chartSeries';
import { MetricHistory } from './MetricHistory';

const selectCpu = ({ cpuPct }) => cpuPct;
const createSamples = (values) => values.map((cpuPct, index) => ({ t: index * 2000, cpuPct }));

test('keeps the highest and lowest value when it downsamples', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1, size: 'large' }),
    (values) => {
      const retainedValues = buildSegments(createSamples(values), selectCpu, 60_000)
        .flat()
        .map(({ value }) => value);
      expect(retainedValues).toEqual(
        expect.arrayContaining([Math.min(...values), Math.max(...values)]),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

test('breaks the line at an unknown value', () => {
  expect(buildSegments(createSamples([1, null, 3]), selectCpu, 60_000)).toHaveLength(2);
});

test('breaks the line at a gap', () => {
  const [first, second] = createSamples([1, 2]);
  expect(buildSegments([first, { ...second, isAfterGap: true }], selectCpu, 60_000)).toHaveLength(
    2,
  );
});

test('keeps the latest hour, oldest first', () => {
  const history = new MetricHistory();
  createSamples(Array(1805).fill(0)).forEach((sample) => history.addSample(sample));
  const samples = history.getSamplesSince(0);
  expect([samples.length, samples[0].t]).toEqual([1800, 10_000]);
});
