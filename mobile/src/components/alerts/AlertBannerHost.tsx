export function AlertBannerHost() {
  return null;
}
