/** An item as all devices see it: its synced values, and when each was last changed. */
export interface SharedFields {
  values: Record<string, unknown>;
  times: Record<string, number>;
}

export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

const getValues = ({ values }: SharedFields, names: string[]) => names.map((name) => values[name]);
const getTime = ({ times }: SharedFields, names: string[]) =>
  Math.max(...names.map((name) => times[name] ?? 0));

/** `fieldGroups`, and a group for each field that only a later release knows. */
function listGroups(fieldGroups: string[][], ...sides: SharedFields[]): string[][] {
  const otherNames = new Set(
    sides.flatMap(({ values, times }) => Object.keys({ ...values, ...times })),
  );
  for (const name of fieldGroups.flat()) otherNames.delete(name);
  return [...fieldGroups, ...[...otherNames].sort().map((name) => [name])];
}

function selectGroups(
  groups: string[][],
  selectGroup: (names: string[]) => { source: SharedFields; time: number },
): SharedFields {
  const merged: SharedFields = { values: {}, times: {} };
  for (const names of groups) {
    const { source, time } = selectGroup(names);
    for (const name of names) {
      if (source.values[name] !== undefined) merged.values[name] = source.values[name];
      merged.times[name] = time;
    }
  }
  return merged;
}

/** The later change of each group wins, and the greater value breaks a tie on every device alike. */
export function mergeFields(
  fieldGroups: string[][],
  local: SharedFields,
  remote: SharedFields,
): SharedFields {
  return selectGroups(listGroups(fieldGroups, local, remote), (names) => {
    const [localTime, remoteTime] = [getTime(local, names), getTime(remote, names)];
    const isLocalLater =
      localTime === remoteTime
        ? JSON.stringify(getValues(local, names)) > JSON.stringify(getValues(remote, names))
        : localTime > remoteTime;
    return isLocalLater ? { source: local, time: localTime } : { source: remote, time: remoteTime };
  });
}

/**
 * Version 1 sends a whole item with one time, and without the fields that it does not know. Only a
 * value that differs counts as its change. It cannot have seen a local change after `syncedTime`,
 * so such a change wins, with a time that also beats that item on other devices.
 */
export function mergeVersion1Fields(
  fieldGroups: string[][],
  local: SharedFields,
  remote: SharedFields,
  syncedTime: number,
): SharedFields {
  return selectGroups(listGroups(fieldGroups, local, remote), (names) => {
    const [localTime, remoteTime] = [getTime(local, names), getTime(remote, names)];
    const sentNames = names.filter((name) => name in remote.values);
    if (
      isSameValue(getValues(local, sentNames), getValues(remote, sentNames)) ||
      localTime > remoteTime
    )
      return { source: local, time: localTime };
    return localTime > syncedTime
      ? { source: local, time: remoteTime + 1 }
      : { source: remote, time: remoteTime };
  });
}

/** True when `merged` has a change that `remote` lacks. */
export function hasLaterField(
  fieldGroups: string[][],
  merged: SharedFields,
  remote: SharedFields,
): boolean {
  return listGroups(fieldGroups, merged).some(
    (names) =>
      getTime(merged, names) > getTime(remote, names) ||
      !isSameValue(getValues(merged, names), getValues(remote, names)),
  );
}
