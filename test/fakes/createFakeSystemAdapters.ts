export function createFakeSystemAdapters() {
  return {};
}
