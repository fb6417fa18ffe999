import type { Page } from '@playwright/test';

import { NO_MODIFIERS } from '../../mobile/src/services/terminal/encodeKeys';
import { ANDROID_USER_AGENT, expect, test } from '../support/terminalPageTest';

/** Drives Chromium's input method interface, as a soft keyboard does. */
async function createSoftKeyboard(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendKeyDown = (windowsVirtualKeyCode: number) =>
    session.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', windowsVirtualKeyCode });
  return {
    sendKeyDown,
    async composeText(...texts: string[]) {
      for (const text of texts) {
        await sendKeyDown(229);
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      }
    },
    async commitText(text: string) {
      await sendKeyDown(229);
      await session.send('Input.insertText', { text });
    },
  };
}

/** A keydown, then the edit that some keyboards make although the keydown was cancelled. */
function replayKeyWithEdit(page: Page, keyCode: number, inputType: string, nextValue: string) {
  return page.locator('textarea').evaluate(
    (textarea: HTMLTextAreaElement, edit) => {
      const init = { bubbles: true, cancelable: true, composed: true };
      textarea.dispatchEvent(new KeyboardEvent('keydown', { ...init, keyCode: edit.keyCode }));
      textarea.dispatchEvent(new InputEvent('beforeinput', { ...init, inputType: edit.inputType }));
      if (textarea.value === edit.nextValue) return;
      textarea.value = edit.nextValue;
      textarea.dispatchEvent(new InputEvent('input', { ...init, inputType: edit.inputType }));
    },
    { keyCode, inputType, nextValue },
  );
}

test.describe('on Android', () => {
  test.use({ userAgent: ANDROID_USER_AGENT });

  test('asks the keyboard for uncorrected text', async ({ page, host }) => {
    host.postMessage({ type: 'focus', softKeyboard: 'show' });
    const expectedAttributes = {
      inputmode: 'url',
      autocorrect: 'off',
      autocapitalize: 'off',
      autocomplete: 'off',
      spellcheck: 'false',
    };
    for (const [name, value] of Object.entries(expectedAttributes))
      await expect(page.locator('textarea')).toHaveAttribute(name, value);
  });

  test('sends each letter of a composed word once, as it is typed', async ({ page, host }) => {
    const keyboard = await createSoftKeyboard(page);
    await keyboard.composeText('g', 'gi', 'git');
    expect(await host.readInput()).toBe('git');
    await keyboard.commitText('git');
    await keyboard.commitText(' ');
    await keyboard.composeText('l', 'lx', 'l', 'lo');
    await keyboard.sendKeyDown(13);
    expect(await host.readInput()).toBe('git lx\x7fo\r');
  });

  test('sends CJK text only when it is committed', async ({ page, host }) => {
    const keyboard = await createSoftKeyboard(page);
    await keyboard.composeText('に', 'にほ', 'にほん');
    await expect(page.locator('.composition')).toHaveText('にほん');
    await keyboard.commitText('日本');
    expect(await host.readInput()).toBe('日本');
  });

  test('asks the app to open the keyboard once the textarea has the focus', async ({ host }) => {
    host.postMessage({ type: 'focus', softKeyboard: 'show' });
    await expect.poll(() => host.getMessages('keyboardRequest')).toHaveLength(1);
  });

  test('never cancels beforeinput', async ({ page, host }) => {
    await page.evaluate(
      `addEventListener('beforeinput', (event) => (window.lastEvent = event), true)`,
    );
    await (await createSoftKeyboard(page)).commitText('a');
    expect(await host.readInput()).toBe('a');
    expect(await page.evaluate('lastEvent.defaultPrevented')).toBe(false);
  });

  test('sends one Backspace or Enter when a keydown and an input event both arrive', async ({
    page,
    host,
  }) => {
    await (await createSoftKeyboard(page)).commitText('ab');
    await replayKeyWithEdit(page, 8, 'deleteContentBackward', 'a');
    await replayKeyWithEdit(page, 229, 'deleteContentBackward', '');
    await replayKeyWithEdit(page, 229, 'deleteContentBackward', '');
    await replayKeyWithEdit(page, 13, 'insertLineBreak', '\n');
    await replayKeyWithEdit(page, 229, 'insertLineBreak', '\n');
    expect(await host.readInput()).toBe('ab\x7f\x7f\x7f\r\r');
  });

  test('keeps the soft keyboard closed on a tap after a hardware key', async ({ page, host }) => {
    await page.keyboard.type('Ls -l');
    await page.touchscreen.tap(100, 100);
    expect(await host.readInput()).toBe('Ls -l');
    await expect(page.locator('textarea')).toHaveAttribute('inputmode', 'none');
    await expect(page.locator('textarea')).toBeFocused();
  });
});

test('holds Latin marked text until it is committed on iOS', async ({ page, host }) => {
  const keyboard = await createSoftKeyboard(page);
  await keyboard.composeText('n', 'ni', 'ni hao');
  await keyboard.commitText('你好');
  expect(await host.readInput()).toBe('你好');
});

test('repeats a held Backspace on iOS, which needs text to delete', async ({ page, host }) => {
  await page.keyboard.press('Enter');
  await page.keyboard.down('Backspace');
  // Each repeat is an edit without a keydown, and comes only while the field has text.
  await page.evaluate(`for (let count = 0; count < 3; count += 1)
    if (terminal.textarea.value) document.execCommand('delete')`);
  expect(await host.readInput()).toBe('\r\x7f\x7f\x7f\x7f');
});

test('releases the focus when hidden', async ({ page, host }) => {
  host.postMessage({ type: 'setVisible', isVisible: false });
  await host.writeOutput('');
  await page.keyboard.type('rm');
  expect(await host.readInput()).toBe('');
});

test('encodes a key bar arrow for the cursor mode', async ({ host }) => {
  host.postMessage({ type: 'pressKey', key: 'Up', modifiers: NO_MODIFIERS });
  await host.writeOutput('\x1b[?1h');
  host.postMessage({ type: 'pressKey', key: 'Up', modifiers: NO_MODIFIERS });
  expect(await host.readInput()).toBe('\x1b[A\x1bOA');
});

test('brackets a paste, which cannot end the bracket itself', async ({ host }) => {
  await host.writeOutput('\x1b[?2004h');
  host.postMessage({ type: 'paste', text: 'one\r\n\x1b[201~two\n' });
  expect(await host.readInput()).toBe('\x1b[200~one\r[201~two\r\x1b[201~');
});

test('asks before a multi-line system paste without bracketed paste', async ({ page, host }) => {
  await page.locator('textarea').evaluate((textarea) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'one\ntwo');
    textarea.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  expect(await host.readInput()).toBe('');
  expect(host.getMessages('confirmPaste')).toEqual([{ type: 'confirmPaste', text: 'one\ntwo' }]);
});
