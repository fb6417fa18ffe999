type RemoteFunction = ((...parameters: unknown[]) => Promise<unknown>) & { dup(): RemoteFunction };

function mapFunctions(value: unknown, convert: (callable: RemoteFunction) => unknown): unknown {
  if (typeof value === 'function') return convert(value as RemoteFunction);
  if (Array.isArray(value)) return value.map((item) => mapFunctions(item, convert));
  if (
    typeof value !== 'object' ||
    value === null ||
    Object.getPrototypeOf(value) !== Object.prototype
  )
    return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, mapFunctions(item, convert)]),
  );
}

/** Prepares a plain object of data and functions to be sent with capnweb. */
export function exportValue(value: unknown): unknown {
  return mapFunctions(
    value,
    (callable) =>
      async (...parameters: unknown[]) =>
        exportValue(await callable(...parameters.map(importValue))),
  );
}

/** Turns received capnweb stubs into ordinary async functions that outlive the current call. */
export function importValue(value: unknown): unknown {
  return mapFunctions(value, (borrowedStub) => {
    const stub = borrowedStub.dup();
    return (...parameters: unknown[]) => {
      const result = stub(...parameters.map(exportValue)).then(importValue);
      // Callers of void methods never observe the rejection that a closed session causes.
      result.catch(() => {});
      return result;
    };
  });
}
