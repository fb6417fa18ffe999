import { CodedError, getErrorCode, type ErrorCode } from '../../types/errors';
import { SSH_TIMEOUT_MS, type SshConnection } from '../../types/ssh';
import type { ByteStream } from '../../types/stream';
import type { StreamReader } from './StreamReader';

// RFC 1928.
const VERSION = 5;
const CONNECT_COMMAND = 1;
const METHODS = { noAuthentication: 0, noneAcceptable: 0xff };
const ADDRESS_TYPES = { ipv4: 1, domainName: 3, ipv6: 4 };
const REPLIES = {
  succeeded: 0,
  notAllowed: 2,
  hostUnreachable: 4,
  connectionRefused: 5,
  commandNotSupported: 7,
  addressTypeNotSupported: 8,
};
const REPLIES_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  forwardingProhibited: REPLIES.notAllowed,
  targetRefused: REPLIES.connectionRefused,
};

function createRequestError(detail: string): CodedError {
  return new CodedError('socksRequestInvalid', `SOCKS request is not supported: ${detail}`);
}

/** The bound address is 0.0.0.0:0, since SSH does not report it. */
function sendReply({ stream }: StreamReader, reply: number): Promise<void> {
  return stream.write(Uint8Array.of(VERSION, reply, 0, ADDRESS_TYPES.ipv4, 0, 0, 0, 0, 0, 0));
}

async function selectMethod(client: StreamReader): Promise<void> {
  const [version, methodCount = 0] = await client.readBytes(2);
  if (version !== VERSION) throw createRequestError(`version=${version}`);
  const methods = await client.readBytes(methodCount);
  const isAcceptable = methods.includes(METHODS.noAuthentication);
  const method = isAcceptable ? METHODS.noAuthentication : METHODS.noneAcceptable;
  await client.stream.write(Uint8Array.of(VERSION, method));
  if (!isAcceptable) throw createRequestError(`methods=${methods.join()}`);
}

async function readHost(client: StreamReader, addressType: number | undefined): Promise<string> {
  if (addressType === ADDRESS_TYPES.ipv4) return (await client.readBytes(4)).join('.');
  if (addressType === ADDRESS_TYPES.ipv6) {
    const view = new DataView((await client.readBytes(16)).buffer);
    return Array.from({ length: 8 }, (_, index) => view.getUint16(2 * index).toString(16)).join(
      ':',
    );
  }
  if (addressType === ADDRESS_TYPES.domainName) {
    const [nameLength = 0] = await client.readBytes(1);
    const name = new TextDecoder().decode(await client.readBytes(nameLength));
    // OpenSSH ends the whole connection when a host name contains NUL.
    if (/^[!-~]+$/.test(name)) return name;
  }
  await sendReply(client, REPLIES.addressTypeNotSupported);
  throw createRequestError(`addressType=${addressType}`);
}

async function readRequest(client: StreamReader): Promise<{ host: string; port: number }> {
  await selectMethod(client);
  const [, command, , addressType] = await client.readBytes(4);
  const host = await readHost(client, addressType);
  const port = new DataView((await client.readBytes(2)).buffer).getUint16(0);
  if (command === CONNECT_COMMAND) return { host, port };
  await sendReply(client, REPLIES.commandNotSupported);
  throw createRequestError(`command=${command}`);
}

/** Answers a SOCKS5 CONNECT, and resolves with the channel to its target. The server resolves names. */
export async function negotiateSocks(
  client: StreamReader,
  connection: Pick<SshConnection, 'openTcp'>,
): Promise<ByteStream> {
  const timer = setTimeout(() => client.stream.close(), SSH_TIMEOUT_MS);
  const { host, port } = await readRequest(client).finally(() => clearTimeout(timer));
  try {
    const channel = await connection.openTcp(host, port);
    void sendReply(client, REPLIES.succeeded);
    return channel;
  } catch (error) {
    const reply = REPLIES_BY_ERROR_CODE[getErrorCode(error)] ?? REPLIES.hostUnreachable;
    await sendReply(client, reply);
    throw error;
  }
}
