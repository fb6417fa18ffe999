import type { HostKey } from './ssh';

export interface ConfirmationRequest {
  title: string;
  message: string;
  /** Monospace text that names the target, such as a path or a command. */
  detail?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ChoiceRequest extends Pick<ConfirmationRequest, 'title' | 'message' | 'detail'> {
  /** Shown after Cancel, with the main one last. */
  choices: { id: string; label: string; isDestructive?: boolean }[];
}

export interface HostKeyRequest {
  serverName: string;
  address: string;
  presentedKey: HostKey;
  /** Null on the first connection. */
  trustedKey: HostKey | null;
}

export interface InputRequest {
  title: string;
  /** Monospace text under the title, such as `user@host`. */
  subtitle?: string;
  message?: string;
  /** Why the previous answer was refused. */
  error?: string;
  fields: { label: string; isSecret: boolean; isNumeric?: boolean; initialValue?: string }[];
  submitLabel: string;
  /** Shows a checkbox with this label. */
  optionLabel?: string;
}

export interface InputResponse {
  values: string[];
  isOptionChecked: boolean;
}

/** Each request resolves with false or null when the user cancels or `signal` aborts. */
export interface Prompter {
  requestConfirmation(request: ConfirmationRequest, signal?: AbortSignal): Promise<boolean>;
  requestHostKeyTrust(request: HostKeyRequest, signal?: AbortSignal): Promise<boolean>;
  requestInput(request: InputRequest, signal?: AbortSignal): Promise<InputResponse | null>;
}
