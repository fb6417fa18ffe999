export async function buildKeyDerivationPage(_outputDirectory: string): Promise<void> {}
