import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { addKey, answerInputs } from '../../../test/support/keyFixtures';

let runtime: FakeRuntime;
beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

const isLocked = () => runtime.appLock.store.getState().isLocked;

function moveAppToBackground(durationMs: number) {
  jest.useFakeTimers();
  runtime.adapters.deviceEvents.setForeground(false);
  jest.setSystemTime(Date.now() + durationMs);
  runtime.adapters.deviceEvents.setForeground(true);
  jest.useRealTimers();
}

describe('app lock', () => {
  beforeEach(() => runtime.settings.updateSettings({ appLock: true }));

  test('is locked at launch', async () => {
    runtime = await createFakeRuntime({ storage: runtime.adapters.storage });
    expect(isLocked()).toBe(true);
  });

  test('is locked at launch when the settings are unreadable', async () => {
    await runtime.adapters.storage.setItem('settings', '{');
    runtime = await createFakeRuntime({ storage: runtime.adapters.storage });
    expect(isLocked()).toBe(true);
  });

  test('hides the app in the app switcher', () => {
    expect(runtime.adapters.appSwitcher.isPrivate).toBe(true);
  });

  test('locks on entering the background by default', () => {
    runtime.adapters.deviceEvents.setForeground(false);
    expect(isLocked()).toBe(true);
  });

  test('does not lock while it is turned off', async () => {
    await runtime.settings.updateSettings({ appLock: false });
    moveAppToBackground(3_600_000);
    expect(isLocked()).toBe(false);
  });

  test.each([
    [59_000, false],
    [60_000, true],
    [-5000, true],
  ])('with a delay of 60 s, after %i ms has isLocked=%s', async (durationMs, expected) => {
    await runtime.settings.updateSettings({ appLockDelaySeconds: 60 });
    moveAppToBackground(durationMs);
    expect(isLocked()).toBe(expected);
  });

  test.each([
    [30_000, false],
    [600_000, true],
  ])('after %i ms in a system picker has isLocked=%s', async (durationMs, expected) => {
    await runtime.appLock.runWithoutLocking(async () => moveAppToBackground(durationMs));
    expect(isLocked()).toBe(expected);
  });

  test('stays locked without a new prompt after the passcode screen is cancelled', async () => {
    moveAppToBackground(0);
    jest.spyOn(runtime.adapters.biometrics, 'authenticate').mockImplementation(async () => {
      moveAppToBackground(1000);
      return false;
    });
    await runtime.appLock.unlockApp();
    expect(runtime.appLock.store.getState()).toEqual({ isLocked: true, isPromptPending: false });
  });

  test('opens on a device whose screen lock was removed', async () => {
    moveAppToBackground(0);
    Object.assign(runtime.adapters.biometrics, { isScreenLockSet: false, isMatch: false });
    await runtime.appLock.unlockApp();
    expect(isLocked()).toBe(false);
  });

  test('holds other prompts until it is unlocked', async () => {
    moveAppToBackground(0);
    await Promise.all([runtime.appLock.verifyOwner('Connect'), runtime.appLock.unlockApp()]);
    expect(runtime.adapters.biometrics.reasons).toEqual(['Unlock Tensorside', 'Connect']);
  });
});

describe('per-server biometrics', () => {
  test('prompts on each connect', async () => {
    const { id } = await addProfile(runtime, { requireBiometric: true });
    (await connectProfile(runtime, id)).disconnect();
    await connectProfile(runtime, id);
    expect(runtime.adapters.biometrics.reasons).toHaveLength(2);
  });

  test('opens no connection after a failed prompt', async () => {
    runtime.adapters.biometrics.isMatch = false;
    const { id } = await addProfile(runtime, { requireBiometric: true });
    await expect(connectProfile(runtime, id)).rejects.toMatchObject({ code: 'biometricsFailed' });
    expect(runtime.adapters.sshTransport.targets).toEqual([]);
  });

  test('refuses a device without a screen lock', async () => {
    runtime.adapters.biometrics.isScreenLockSet = false;
    const { id } = await addProfile(runtime, { requireBiometric: true });
    await expect(connectProfile(runtime, id)).rejects.toMatchObject({ code: 'screenLockMissing' });
  });

  test('prompts for a protected jump host', async () => {
    const bastion = await addProfile(runtime, { name: 'bastion', requireBiometric: true });
    await connectProfile(runtime, (await addProfile(runtime, { jumpHostId: bastion.id })).id);
    expect(runtime.adapters.biometrics.reasons).toEqual(['Connect to bastion']);
  });

  test('prompts for a key that a protected profile also uses', async () => {
    const fields = { authType: 'key', keyId: (await addKey(runtime)).id };
    await addProfile(runtime, { ...fields, name: 'production', requireBiometric: true });
    await connectProfile(runtime, (await addProfile(runtime, fields)).id);
    expect(runtime.adapters.biometrics.reasons).toEqual(['Connect to train-01']);
  });

  test('does not reconnect unattended', async () => {
    const session = await connectProfile(
      runtime,
      (await addProfile(runtime, { requireBiometric: true })).id,
    );
    runtime.adapters.sshTransport.dropConnections();
    expect(session.store.getState()).toMatchObject({
      status: 'disconnected',
      isRetryScheduled: false,
    });
  });
});

describe('jump hosts', () => {
  async function addProfileViaJumpHost(jumpHostName: string) {
    const bastion = await addProfile(runtime, {
      name: jumpHostName,
      host: `${jumpHostName}.example`,
    });
    return addProfile(runtime, { host: '10.0.0.5', jumpHostId: bastion.id });
  }

  test('trusts the same private address separately behind each jump host', async () => {
    await connectProfile(runtime, (await addProfileViaJumpHost('east')).id);
    runtime.adapters.sshTransport.hostKey = {
      keyType: 'ssh-ed25519',
      fingerprint: 'SHA256:second',
    };
    await connectProfile(runtime, (await addProfileViaJumpHost('west')).id);
    expect(
      runtime.trustedHosts.store.getState().filter(({ host }) => host === '10.0.0.5'),
    ).toMatchObject([
      { jumpChain: ['east.example:22'], fingerprint: 'SHA256:first' },
      { jumpChain: ['west.example:22'], fingerprint: 'SHA256:second' },
    ]);
  });

  test('names the host in each one-time code prompt', async () => {
    const { sshTransport } = runtime.adapters;
    const createConnection = sshTransport.createConnection.bind(sshTransport);
    sshTransport.createConnection = async (...parameters) => ({
      ...(await createConnection(...parameters)),
      async authenticate({ answerChallenge }) {
        await answerChallenge({
          instructions: '',
          prompts: [{ text: 'Verification code: ', isEchoed: true }],
        });
      },
    });
    const requests = answerInputs(runtime, ['111111', '222222']);
    await connectProfile(runtime, (await addProfileViaJumpHost('east')).id);
    expect(requests.map(({ title }) => title)).toEqual(['Sign in to east', 'Sign in to train-01']);
  });

  test('reports a missing key at the hop that needs it', async () => {
    const bastion = await addProfile(runtime, { name: 'bastion', authType: 'key' });
    const { id } = await addProfile(runtime, { jumpHostId: bastion.id });
    await expect(connectProfile(runtime, id)).rejects.toMatchObject({
      code: 'keyMissing',
      hop: { name: 'bastion' },
    });
  });

  test('does not connect directly after the jump host is deleted', async () => {
    const { id, jumpHostId } = await addProfileViaJumpHost('east');
    await runtime.profiles.deleteProfile(jumpHostId);
    await expect(connectProfile(runtime, id)).rejects.toMatchObject({ code: 'jumpHostMissing' });
  });
});
