import { sortEntries } from './sortEntries';

const ENTRIES = [
  { name: 'step-10.pt', kind: 'file', size: 900, modifiedAt: 3 },
  { name: 'Step-9.pt', kind: 'file', size: 10_000, modifiedAt: 20 },
  { name: 'z.csv', kind: 'file', size: 5, modifiedAt: 100 },
  { name: 'tmp', kind: 'directory', size: 4096, modifiedAt: 1 },
];

test.each([
  ['name', false, ['tmp', 'Step-9.pt', 'step-10.pt', 'z.csv']],
  ['name', true, ['tmp', 'z.csv', 'step-10.pt', 'Step-9.pt']],
  ['kind', false, ['tmp', 'z.csv', 'Step-9.pt', 'step-10.pt']],
  ['size', true, ['tmp', 'Step-9.pt', 'step-10.pt', 'z.csv']],
  ['date', true, ['tmp', 'z.csv', 'Step-9.pt', 'step-10.pt']],
])('sorts by %s with isDescending=%s', async (field, isDescending, expectedNames) => {
  expect((await sortEntries(ENTRIES, { field, isDescending })).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
