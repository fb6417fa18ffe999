import { test } from '@playwright/test';

import { exportPreview } from './previewBuild';

test('export the preview', () => {
  test.setTimeout(600_000);
  exportPreview();
});
