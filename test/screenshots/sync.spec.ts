import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';

const PROFILE_ID = 'runtime.profiles.store.getState()[0].id';

test('changes from another device', async ({ page, openApp, startServer }) => {
  await openApp([(await startServer()).login]);
  await connectToServer(page);
  await page.evaluate(`runtime.profiles.updateProfile(${PROFILE_ID}, { username: 'research' })`);
  await captureScreen(page, 'sync-address-changed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Actions for train-01');
  await pressButton(page, 'Edit');
  await page.evaluate(`runtime.profiles.deleteProfile(${PROFILE_ID})`);
  await expect(page.getByText('train-01 was deleted on another device')).toBeVisible();
  await captureScreen(page, 'sync-editor-deleted');
});
