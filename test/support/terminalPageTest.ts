import { test as baseTest, expect, type Page } from '@playwright/test';

import type { HostMessage, PageMessage } from '../../mobile/src/types/terminalPage';
import { loadTerminalPage } from './loadTerminalPage';

const DISABLE_WEBGL_SCRIPT = `{
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (type, options) {
    return type === 'webgl2' ? null : getContext.call(this, type, options);
  };
  undefined;
}`;

async function createPageHost(page: Page) {
  const messages: PageMessage[] = [];
  const postMessage = await loadTerminalPage(page, (message) => messages.push(message));
  const getMessages = <Type extends PageMessage['type']>(type: Type) =>
    messages.filter(
      (message): message is Extract<PageMessage, { type: Type }> => message.type === type,
    );
  const pollOptions = { intervals: [10] };
  let endOffset = 0;

  function postOutput(output: string | Uint8Array, fields: Partial<HostMessage> = {}): void {
    endOffset += 1;
    postMessage({
      type: 'output',
      base64: Buffer.from(output).toString('base64'),
      endOffset,
      ...fields,
    } as HostMessage);
  }
  /** Resolves once the page has parsed `output` and sent every earlier message. */
  async function writeOutput(
    output: string | Uint8Array,
    fields?: Partial<HostMessage>,
  ): Promise<void> {
    postOutput(output, fields);
    await expect
      .poll(() => getMessages('acknowledge').at(-1)?.endOffset, pollOptions)
      .toBe(endOffset);
  }
  /** Everything that the page has sent towards the pty. */
  async function readInput(): Promise<string> {
    await writeOutput('');
    return messages
      .map((message) =>
        message.type === 'input' || message.type === 'keystroke' || message.type === 'report'
          ? message.text
          : '',
      )
      .join('');
  }
  /** The centre of a visible cell. */
  async function getCellPoint(column: number, row: number) {
    const { x, y, width, height } = (await page.locator('.xterm-screen').boundingBox())!;
    const { columns, rows } = getMessages('resize').at(-1)!.size;
    return { x: x + ((column + 0.5) * width) / columns, y: y + ((row + 0.5) * height) / rows };
  }

  postMessage({ type: 'focus', softKeyboard: 'keepClosed' });
  await expect.poll(() => getMessages('resize').length, pollOptions).toBe(1);
  return { postMessage, getMessages, postOutput, writeOutput, readInput, getCellPoint };
}

export const ANDROID_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 15; wv) AppleWebKit/537.36 Chrome/130.0 Mobile Safari/537.36';

/** `host` plays the app for the real terminal page. */
export const test = baseTest.extend<{
  hasWebgl: boolean;
  host: Awaited<ReturnType<typeof createPageHost>>;
}>({
  // Emulated WebGL is slow to start, so only the tests that concern drawing turn it on.
  hasWebgl: [false, { option: true }],
  async host({ page, hasWebgl }, provide) {
    if (!hasWebgl) await page.evaluate(DISABLE_WEBGL_SCRIPT);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(await createPageHost(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
