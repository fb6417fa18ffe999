export interface WebBrowserParams {
  profileId: string;
  /** Refers to a `PageRequest` in memory, because a URL can contain a token. */
  requestId: string;
}

/** A port as the server reaches it. */
export interface ServiceTarget {
  /** Null for the server itself. */
  host: string | null;
  port: number;
}

export interface PageRequest extends ServiceTarget {
  /** Path, query and fragment. Default: the service's start page. */
  path?: string;
  isSecure?: boolean;
}
