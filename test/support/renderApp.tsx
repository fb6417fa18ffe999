import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../mobile/src/App';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

const PHONE_SIZE = { width: 390, height: 844 };

/** Renders the whole app on the adapters of `runtime`, starting at Sessions. */
export async function renderApp(runtime: AppRuntime, size = PHONE_SIZE): Promise<void> {
  await act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
  await render(<App adapters={runtime.adapters} />);
}

/** Presses the last match, so that a dialog's button wins over one on the screen behind it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls[controls.length - 1]!);
}

export async function fillField(label: string, text: string): Promise<void> {
  const fields = await screen.findAllByLabelText(label);
  await userEvent.paste(fields[fields.length - 1]!, text);
}
