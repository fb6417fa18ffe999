import type { InputRequest, Prompter } from '../../types/prompt';
import { portInputSchema } from './profileForm';

/** Asks for a server port until the input is valid. Resolves with null when the user cancels. */
export async function requestPort(
  prompter: Prompter,
  request: Pick<InputRequest, 'title' | 'submitLabel' | 'error'>,
  initialValue = '',
): Promise<number | null> {
  const response = await prompter.requestInput({
    ...request,
    fields: [{ label: 'Port on the server', isSecret: false, isNumeric: true, initialValue }],
  });
  if (!response) return null;
  const [text] = response.values;
  const result = portInputSchema.safeParse(text);
  if (result.success) return result.data;
  return requestPort(prompter, { ...request, error: result.error.issues[0]?.message }, text);
}
