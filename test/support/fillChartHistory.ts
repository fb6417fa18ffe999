import type { Page } from '@playwright/test';

/** Prepends 15 minutes of samples with a dip and a gap, so that the charts have a line. */
const FILL_HISTORY_SCRIPT = `for (const { telemetry: { history } } of runtime.sessions.listServices()) {
  const latest = history.store.getState().latest;
  history.samples.length = history.nextIndex = 0;
  for (let age = 450; age >= 0; age -= 1) {
    if (age > 300 && age < 325) continue;
    const factor = age > 120 && age < 140 ? 0.25 : 0.95 + 0.05 * Math.sin(age / 3) * Math.cos(age / 11);
    history.addSample({ ...latest, isAfterGap: false, t: latest.t + 1 - age * 2000, cpuPct: 70 * factor,
      gpus: latest.gpus.map((gpu) => ({ ...gpu, util: gpu.util * factor })) });
  }
}`;

export async function fillChartHistory(page: Page): Promise<void> {
  await page.evaluate(FILL_HISTORY_SCRIPT);
}
