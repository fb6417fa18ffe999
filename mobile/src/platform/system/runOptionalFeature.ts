/** Runs `action` at once, and logs its failure: the app works without the feature. */
export async function runOptionalFeature(feature: string, action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    console.warn(`Optional feature failed: feature=${feature} cause=${error}`);
  }
}
