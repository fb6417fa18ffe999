import { usesPersistentShells } from './profile';

test.each([
  [{ requireBiometric: false }, true],
  [{ requireBiometric: true }, false],
  [{ requireBiometric: true, persistentShells: true }, true],
  [{ requireBiometric: false, persistentShells: false }, false],
])('a profile with %j uses persistent shells: %s', (profile, expected) => {
  expect(usesPersistentShells(profile)).toBe(expected);
});
