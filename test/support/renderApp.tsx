import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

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

type Control = ReturnType<typeof screen.getByRole>;

/** An overlay takes no touches just after another one has closed. */
function isGuarded(control: Control | null): boolean {
  if (!control) return false;
  const style = StyleSheet.flatten(control.props.style);
  return style?.pointerEvents === 'box-only' || isGuarded(control.parent);
}

function findLastControl(getControls: () => Control[]): Promise<Control> {
  return waitFor(() => {
    const control = getControls().at(-1)!;
    if (isGuarded(control)) throw new Error('Control is inside a view with pointerEvents=box-only');
    return control;
  });
}

/** Presses the last match, so that a dialog's button wins over one on the screen behind it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await findLastControl(() => screen.getAllByRole(role, { name })));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await findLastControl(() => screen.getAllByLabelText(label)), text);
}
