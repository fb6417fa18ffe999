export async function buildTerminalPage(_outputDirectory: string): Promise<void> {}
