import { LICENCES } from '../src/generated/licences';

test('every listed package has licence terms with a copyright notice', () => {
  const incompleteLicences = LICENCES.filter(
    ({ text }) => !/copyright/i.test(text) || text.length < 200,
  );
  expect(incompleteLicences.map(({ name }) => name)).toEqual([]);
});
