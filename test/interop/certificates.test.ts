import { appendFileSync } from 'node:fs';
import path from 'node:path';

import { addKey } from '../support/keyFixtures';
import { createAuthority, startSignInFixture } from '../support/signInFixture';
import { connectLogin } from '../support/testRuntime';

let fixture;
let runtime;
let authority;
let key;

beforeEach(async () => {
  fixture = await startSignInFixture();
  ({ runtime } = fixture);
  authority = createAuthority(fixture.directory);
  key = await addKey(runtime);
});
afterEach(() => fixture.stop());

const getCertificate = () => runtime.keys.findKey(key.id).certificate;
const attachCertificate = (...options) =>
  runtime.keys.attachCertificate(key, authority.signKey(key, ...options));

async function signIn({ isKeyAuthorized = false } = {}) {
  const daemon = await fixture.startDaemon({
    configLines: [
      `TrustedUserCAKeys ${authority.publicKeyFile}`,
      'PasswordAuthentication no',
      'KbdInteractiveAuthentication no',
    ],
  });
  if (isKeyAuthorized)
    appendFileSync(path.join(daemon.homeDirectory, '.ssh/authorized_keys'), key.publicKey);
  const session = await connectLogin(runtime, daemon.login, { authType: 'key', keyId: key.id });
  return session.store.getState().status;
}

test.each([
  ['ed25519', 256],
  ['rsa', 2048],
  ['ecdsa', 384],
])('signs in with the certificate of an %s key', async (type, bits) => {
  key = await runtime.keys.createKey({ name: type, type, bits, comment: 'me@phone' });
  await attachCertificate('-n', 'tester');
  expect(await signIn()).toBe('connected');
});

test('reads the principals and the expiry', async () => {
  await attachCertificate('-n', 'tester,gpu', '-V', '0x60000000:0x70000000');
  expect(getCertificate()).toMatchObject({
    identity: 'ml@lab',
    principals: ['tester', 'gpu'],
    expiresAt: 0x70000000 * 1000,
  });
});

test.each(['a', 'ab', 'abc'])(
  'reads a wrapped paste of a certificate for %s',
  async (principal) => {
    const text = authority.signKey(key, '-n', principal);
    const [type, encoded, comment] = text.split(' ');
    await runtime.keys.attachCertificate(
      key,
      `$ cat file\r\n${type} ${encoded.replace(/.{70}/g, '$&\r\n')} ${comment}`,
    );
    expect(getCertificate()).toMatchObject({ base64: encoded, expiresAt: null });
  },
);

test.each([
  ['certificateNotFound', async () => key.publicKey],
  ['certificateCorrupt', async () => authority.signKey(key).slice(0, 400)],
  ['certificateOfHost', async () => authority.signKey(key, '-h')],
  ['certificateOfOtherKey', async () => authority.signKey(await addKey(runtime))],
])('reports %s and keeps the previous certificate', async (code, createText) => {
  await attachCertificate('-n', 'previous');
  await expect(runtime.keys.attachCertificate(key, await createText())).rejects.toMatchObject({
    code,
  });
  expect(getCertificate().principals).toEqual(['previous']);
});

test.each([
  ['certificateExpired', ['-n', 'tester', '-V', '-2d:-1d']],
  ['certificateRejected', ['-n', 'other']],
])('reports %s', async (code, options) => {
  await attachCertificate(...options);
  await expect(signIn()).rejects.toMatchObject({ code });
});

test('tries the plain key after a rejected certificate', async () => {
  await attachCertificate('-n', 'other');
  expect(await signIn({ isKeyAuthorized: true })).toBe('connected');
});

test('reports that a server without passwords offers none', async () => {
  await expect(signIn()).rejects.toMatchObject({
    code: 'keyRejected',
    cause: { isPasswordOffered: false },
  });
});
