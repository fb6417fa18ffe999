export function OpenPanesChip(_props: { profileId: string }) {
  return null;
}
