import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import PQueue from 'p-queue';

import type { KeyCodec } from '../../types/keyAdapters';
import type { PrivateKeyText } from '../../types/ssh';
import type { SshKey } from '../../types/sshKey';
import { decodeKeyBlob, encodeString, encodeUint32, WireReader } from '../keys/wireFormat';
import { describeSignature } from './describeSignature';

// Message numbers and flags of the SSH agent protocol.
const FAILURE = Uint8Array.of(5);
const REQUEST_IDENTITIES = 11;
const IDENTITIES_ANSWER = 12;
const SIGN_REQUEST = 13;
const SIGN_RESPONSE = 14;
const RSA_SHA2_256_FLAG = 2;
const RSA_SHA2_512_FLAG = 4;

export type AgentDecision = 'allowOnce' | 'allowConnection' | 'denyOnce' | 'denyConnection';

export interface AgentDependencies {
  codec: KeyCodec;
  /** Read for each request, so that a withdrawn key stops at once. */
  listGrantedKeys(): SshKey[];
  /** False while the app is locked or in the background. */
  isUserPresent(): boolean;
  requestDecision(key: SshKey, purpose: string, signal: AbortSignal): Promise<AgentDecision>;
  /** True without a prompt for a key that is not protected. */
  verifyOwner(key: SshKey): Promise<boolean>;
  loadPrivateKey(key: SshKey, signal: AbortSignal): Promise<PrivateKeyText>;
}

function selectAlgorithm(key: SshKey, flags: number): { name: string; hashName?: string } {
  if (key.type !== 'rsa') return { name: key.publicKey.split(' ')[0] ?? '' };
  if (flags & RSA_SHA2_256_FLAG) return { name: 'rsa-sha2-256', hashName: 'sha256' };
  if (flags & RSA_SHA2_512_FLAG) return { name: 'rsa-sha2-512', hashName: 'sha512' };
  return { name: 'ssh-rsa', hashName: 'sha1' };
}

/** The agent of one connection. It lists the granted keys and signs with them, and nothing else. */
export class ForwardedAgent {
  /** One at a time, so that an answer for the connection covers the requests behind it. */
  private readonly signatureQueue = new PQueue({ concurrency: 1 });
  /** By key id, the keys that are allowed for this connection. */
  private readonly allowedKeys = new Map<string, PrivateKeyText>();
  private isDenied = false;

  constructor(private readonly dependencies: AgentDependencies) {}

  /** Never rejects: the protocol has one failure message, which carries no cause. */
  async handleMessage(message: Uint8Array, signal: AbortSignal): Promise<Uint8Array> {
    const reader = new WireReader(message);
    try {
      const type = reader.readUnsigned(1);
      if (type === REQUEST_IDENTITIES) return this.encodeIdentities();
      if (type !== SIGN_REQUEST) return FAILURE;
      return await this.signatureQueue.add(() => this.signRequest(reader, signal));
    } catch {
      return FAILURE;
    }
  }

  private listIdentities(): { key: SshKey; blob: Uint8Array }[] {
    return this.dependencies
      .listGrantedKeys()
      .flatMap((key) => [
        { key, blob: decodeKeyBlob(key.publicKey) },
        ...(key.certificate ? [{ key, blob: base64.decode(key.certificate.base64) }] : []),
      ]);
  }

  private encodeIdentities(): Uint8Array {
    const identities = this.listIdentities();
    return concatBytes(
      Uint8Array.of(IDENTITIES_ANSWER),
      encodeUint32(identities.length),
      ...identities.flatMap(({ key, blob }) => [encodeString(blob), encodeString(key.name)]),
    );
  }

  private async signRequest(reader: WireReader, signal: AbortSignal): Promise<Uint8Array> {
    const [keyBlob, data, flags] = [
      reader.readString(),
      reader.readString(),
      reader.readUnsigned(4),
    ];
    const findUsableKey = () =>
      this.dependencies.isUserPresent() && !this.isDenied && !signal.aborted
        ? this.listIdentities().find(({ blob }) => equalBytes(blob, keyBlob))?.key
        : undefined;
    const key = findUsableKey();
    const privateKey = key && (await this.authorizeKey(key, describeSignature(data), signal));
    // The prompts take time, in which the app may lock or the grant may end.
    if (!key || !privateKey || !findUsableKey()) return FAILURE;

    const { name, hashName } = selectAlgorithm(key, flags);
    const signature = await this.dependencies.codec.signData(privateKey, data, hashName);
    return concatBytes(
      Uint8Array.of(SIGN_RESPONSE),
      encodeString(concatBytes(encodeString(name), encodeString(signature))),
    );
  }

  /** Null when the user refuses. A protected key needs the owner for every signature. */
  private async authorizeKey(
    key: SshKey,
    purpose: string,
    signal: AbortSignal,
  ): Promise<PrivateKeyText | null> {
    const { requestDecision, verifyOwner, loadPrivateKey } = this.dependencies;
    const allowedKey = this.allowedKeys.get(key.id);
    const decision = allowedKey ? 'allowConnection' : await requestDecision(key, purpose, signal);
    if (decision === 'denyConnection') this.isDenied = true;
    if (this.isDenied || decision === 'denyOnce' || !(await verifyOwner(key))) return null;
    const privateKey = allowedKey ?? (await loadPrivateKey(key, signal));
    if (decision === 'allowConnection') this.allowedKeys.set(key.id, privateKey);
    return privateKey;
  }
}
