import { generateKeyPairSync } from 'node:crypto';

import { utils } from 'ssh2';

import { deriveKey } from '../../mobile/key-derivation-page/deriveKey';
import {
  decodeKeyBlob,
  encodeString,
  encodeUint32,
} from '../../mobile/src/services/keys/wireFormat';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { InputRequest } from '../../mobile/src/types/prompt';
import type { SshKey } from '../../mobile/src/types/sshKey';

export const PASSPHRASE = 'correct hörse';

export function generateOpenSshKey(passphrase?: string, comment = 'me@laptop') {
  const encryption = passphrase ? { passphrase, cipher: 'aes256-ctr', rounds: 1 } : {};
  return utils.generateKeyPairSync('ed25519', { comment, ...encryption });
}

export function generatePemKey(
  algorithm: 'rsa' | 'ec' | 'ed25519',
  type: 'pkcs1' | 'sec1' | 'pkcs8',
  cipher?: string,
): string {
  const { privateKey } = generateKeyPairSync(
    algorithm as 'rsa',
    { modulusLength: 2048, namedCurve: 'P-384' } as never,
  );
  const encryption = cipher ? { cipher, passphrase: PASSPHRASE } : {};
  return privateKey.export({ type, format: 'pem', ...encryption }) as string;
}

export function addKey(runtime: AppRuntime, name = 'phone'): Promise<SshKey> {
  return runtime.keys.createKey({ name, type: 'ed25519', bits: 256, comment: 'me@phone' });
}

/** A user certificate of an Ed25519 key, which the app reads and no server accepts. */
export function createUnsignedCertificate(
  { publicKey }: SshKey,
  expirySeconds = 0xffffffff,
): string {
  const type = 'ssh-ed25519-cert-v01@openssh.com';
  const fields = [
    encodeString(type),
    encodeString('nonce'),
    encodeString(decodeKeyBlob(publicKey).subarray(-32)),
    ...[0, 0, 1].map(encodeUint32),
    encodeString('ml@lab'),
    encodeString(encodeString('ml')),
    ...[0, 0, 0, expirySeconds, 0, 0, 0, 0, 0].map(encodeUint32),
  ];
  return `${type} ${Buffer.concat(fields).toString('base64')}`;
}

/** Plays the key derivation page, which only a rendered app has. */
export function runKeyDerivations({ keyDerivations }: AppRuntime): void {
  keyDerivations.store.subscribe(({ jobs: [job] }) => {
    const message = job && deriveKey(job.request);
    job?.finish(message?.type === 'derived' ? message.derivedKey : null);
  });
}

/** Answers input prompts with `answers` in order, then cancels. Returns the requests as they arrive. */
export function answerInputs({ prompts }: AppRuntime, answers: string[]): InputRequest[] {
  const requests: InputRequest[] = [];
  prompts.store.subscribe(({ prompts: [prompt] }) => {
    if (prompt?.kind !== 'input') return;
    const answer = answers[requests.push(prompt.request) - 1];
    prompt.respond(answer === undefined ? null : { values: [answer], isOptionChecked: false });
  });
  return requests;
}

/** Trusts each host key that is not yet known. */
export function trustNewHosts({ prompts }: AppRuntime): void {
  prompts.store.subscribe(({ prompts: [prompt] }) => {
    if (prompt?.kind === 'hostKey') prompt.respond(prompt.request.trustedKey === null);
  });
}
