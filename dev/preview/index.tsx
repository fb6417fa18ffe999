import { newWebSocketRpcSession } from 'capnweb';
import { registerRootComponent } from 'expo';

import { getAppRuntime, type AppRuntime } from '../../mobile/src/store/appRuntime';
import { DEFAULT_PROFILE_FIELDS } from '../../mobile/src/types/profile';
import type { BridgeServices } from '../bridge/bridgeServices';
import { importValue } from '../bridge/marshal';
import { decodePreviewParameters, type DemoLogin } from '../previewParameters';
import { createStandIns } from './createStandIns';
import { enableFontScaling } from './enableFontScaling';
import { PreviewDesktop } from './PreviewDesktop';

// A phone draws no focus ring around a text field. It also keeps the layout of a covered screen:
// under `display: none` a FlashList measures its rows as 0 high, and mounts all of them.
const PHONE_STYLE = `input, textarea { outline: none }
[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }`;

async function saveDemoProfiles(
  { loaded, records, profiles }: AppRuntime,
  logins: DemoLogin[],
): Promise<void> {
  await loaded;
  if (records.store.getState().status !== 'ready' || profiles.store.getState().length > 0) return;
  for (const { password, ...fields } of logins) {
    await profiles.saveProfile({ ...DEFAULT_PROFILE_FIELDS, ...fields }, { password });
  }
}

async function main(): Promise<void> {
  const parameters = decodePreviewParameters(location.hash);
  const bridge = newWebSocketRpcSession<{ getServices(): object }>(parameters.bridgeUrl);
  const services = importValue(await bridge.getServices()) as BridgeServices;
  const adapters = createStandIns(services, parameters);
  const runtime = getAppRuntime(adapters);
  if (!new URLSearchParams(location.search).has('empty'))
    await saveDemoProfiles(runtime, parameters.logins);

  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLE}</style>`);
  enableFontScaling();
  // For the browser console, and for tests that set up a state before they look at it.
  Object.assign(window, { runtime });
  registerRootComponent(() => <PreviewDesktop adapters={adapters} />);
}

main().catch((error: unknown) => {
  document.body.textContent = `Open the full preview address that "npm run dev" printed. (${error})`;
});
