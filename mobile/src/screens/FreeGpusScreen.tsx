export function FreeGpusScreen() {
  return null;
}
