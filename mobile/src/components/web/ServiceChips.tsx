export function ServiceChips(_props: { profileId: string }) {
  return null;
}
