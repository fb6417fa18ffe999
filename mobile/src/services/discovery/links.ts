import type { PageRequest } from '../../types/webBrowser';

export function isLoopbackHost(host: string): boolean {
  return /^(localhost|.*\.localhost|127\.\d+\.\d+\.\d+|::1)$/.test(host);
}

function getFirstLabel(host: string): string {
  return /^[\d.]+$/.test(host) ? host : (host.split('.')[0] ?? host);
}

/** `serverNames` match whole, or by first label when one of the two names has no domain. */
export function isServerHost(host: string, serverNames: string[]): boolean {
  if (isLoopbackHost(host) || host === '0.0.0.0' || host === '::') return true;
  return serverNames
    .map((name) => name.toLowerCase())
    .some((name) => name === host || getFirstLabel(name) === host || name === getFirstLabel(host));
}

/** Null unless `text` is an http or https URL. */
export function parseWebLink(text: string): (Required<PageRequest> & { host: string }) | null {
  let url;
  try {
    url = new URL(text);
  } catch {
    return null;
  }
  const isSecure = url.protocol === 'https:';
  if ((!isSecure && url.protocol !== 'http:') || url.port === '0') return null;
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (isSecure ? 443 : 80),
    path: url.pathname + url.search + url.hash,
    isSecure,
  };
}

/**
 * What the browser does when a page at `origin` navigates. 'ask' offers the link's menu. Another
 * loopback port could be another server's forward, so it never loads with this page's cookies.
 */
export function getNavigationPolicy(
  url: string,
  origin: string,
  isTopFrame: boolean,
): 'allow' | 'ask' | 'block' {
  const isOwnUrl = url === origin || url.replace(/^blob:/, '').startsWith(`${origin}/`);
  if (isOwnUrl || /^about:(blank|srcdoc)$/.test(url)) return 'allow';
  const link = parseWebLink(url);
  if (isTopFrame) return link ? 'ask' : 'block';
  const isEmbeddable = link ? !isServerHost(link.host, []) : /^(data|blob):/.test(url);
  return isEmbeddable ? 'allow' : 'block';
}

/** The URL under which a service offers the files of a directory on the server. */
export interface FileRoot {
  url: string;
  directory: string;
}

/** The path on the server that `url` downloads. Null for any other URL, and outside the root. */
export function findDownloadPath(url: string, fileRoot: FileRoot | null): string | null {
  if (!fileRoot || !url.startsWith(fileRoot.url)) return null;
  let relativePath;
  try {
    relativePath = decodeURIComponent(url.slice(fileRoot.url.length).replace(/[?#].*/, ''));
  } catch {
    return null;
  }
  const isInsideRoot = !relativePath.split('/').includes('..') && !relativePath.includes('\0');
  return isInsideRoot ? `${fileRoot.directory}/${relativePath}` : null;
}
