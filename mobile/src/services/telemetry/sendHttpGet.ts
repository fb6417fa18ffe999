import { CodedError } from '../../types/errors';
import { SSH_TIMEOUT_MS, type SshConnection } from '../../types/ssh';
import { withTimeout } from '../../types/withTimeout';

export interface HttpRequest {
  /** An address on the server. */
  host: string;
  port: number;
  path: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
  maxResponseBytes?: number;
}

export interface HttpResponse {
  status: number;
  /** By lower-case name. */
  headers: Record<string, string>;
  body: string;
}

const DEFAULT_MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

function formatRequest({ port, path, headers }: HttpRequest): string {
  const allHeaders = { Host: `localhost:${port}`, Connection: 'close', ...headers };
  const lines = [
    `GET ${path} HTTP/1.0`,
    ...Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}`),
  ];
  if (lines.some((line) => /[^ -~]/.test(line))) {
    throw new CodedError('invalidRequest', 'HTTP path or header is not printable ASCII');
  }
  return `${lines.join('\r\n')}\r\n\r\n`;
}

function parseResponse(text: string): HttpResponse {
  const status = /^HTTP\/1\.[01] (\d{3})/.exec(text)?.[1];
  const separator = /\r?\n\r?\n/.exec(text);
  if (!status || !separator) {
    throw new CodedError('notHttp', `Response is not HTTP: length=${text.length}`);
  }
  const headers: Record<string, string> = {};
  for (const line of text.slice(0, separator.index).split('\n').slice(1)) {
    const colonIndex = line.indexOf(':');
    headers[line.slice(0, colonIndex).toLowerCase()] = line.slice(colonIndex + 1).trim();
  }
  const body = text.slice(separator.index + separator[0].length);
  return { status: Number(status), headers, body };
}

/**
 * Sends an HTTP/1.0 GET over direct-tcpip and reads until the peer closes. Call it only for a
 * port whose service is identified: unexpected traffic has crashed NCCL and rendezvous listeners.
 */
export async function sendHttpGet(
  connection: SshConnection,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { timeoutMs = SSH_TIMEOUT_MS, maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES } = request;
  const requestText = formatRequest(request);
  const channel = await connection.openTcp(request.host, request.port);

  const responseText = new Promise<string>((resolve, reject) => {
    const decoder = new TextDecoder();
    let text = '';
    let byteCount = 0;
    channel.listen({
      onData(data) {
        byteCount += data.length;
        if (byteCount <= maxResponseBytes) text += decoder.decode(data, { stream: true });
        else reject(new CodedError('outputLimit', `HTTP response exceeds ${maxResponseBytes} B`));
      },
      onEnd: () => resolve(text),
      onClose: () => resolve(text),
    });
    void channel.write(new TextEncoder().encode(requestText));
  });
  try {
    return parseResponse(await withTimeout(responseText, 'HTTP GET', timeoutMs));
  } finally {
    channel.close();
  }
}
