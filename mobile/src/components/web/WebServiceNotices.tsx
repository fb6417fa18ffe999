export function WebServiceNotices() {
  return null;
}
