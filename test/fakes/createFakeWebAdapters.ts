export function createFakeWebAdapters() {
  return {};
}
