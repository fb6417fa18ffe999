import { isSameValue } from './sync/mergeFields';

/** The fields of `edited` that differ from `initial`, so that an editor saves no other. */
export function getChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  const names = Object.keys(edited) as (keyof Fields)[];
  const changedNames = names.filter((name) => !isSameValue(initial[name], edited[name]));
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]])) as Partial<Fields>;
}
