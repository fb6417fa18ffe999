export function ProfileGpuCells(_props: { profileId: string }) {
  return null;
}
