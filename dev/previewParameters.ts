export interface DemoLogin {
  name: string;
  host: string;
  port: number;
  username: string;
  password: string;
}

/** Per-run values. They travel in the URL fragment, so no bundle or request contains them. */
export interface PreviewParameters {
  bridgeUrl: string;
  /** The real sync server, when one runs. */
  syncUrl?: string;
  /** Saved as profiles on the first load, unless the URL has `?empty`. */
  logins: DemoLogin[];
}

export function encodePreviewParameters(parameters: PreviewParameters): string {
  return `#${encodeURIComponent(JSON.stringify(parameters))}`;
}

export function decodePreviewParameters(fragment: string): PreviewParameters {
  return JSON.parse(decodeURIComponent(fragment.slice(1)));
}
