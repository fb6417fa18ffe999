export function FreeGpuSummary() {
  return null;
}
