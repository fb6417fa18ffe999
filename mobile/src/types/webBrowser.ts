export interface WebBrowserParams {
  profileId: string;
}
