import type { InputRequest } from '../../types/prompt';
import type { KeyboardChallenge } from '../../types/ssh';

export interface ParsedChallenge extends Pick<InputRequest, 'fields'> {
  kind: 'password' | 'currentPassword' | 'newPassword' | 'other';
  message: string;
}

function getKind([field, ...otherFields]: InputRequest['fields']): ParsedChallenge['kind'] {
  if (!field?.isSecret || otherFields.length > 0) return 'other';
  // "ml@otp-gateway's password:" names a host, which must not be read as a request for a code.
  const text = field.label.replace(/\S+@\S+/g, '');
  if (!/password/i.test(text) || /one.?time|otp|oath|token|code/i.test(text)) return 'other';
  if (/\b(new|retype|re-?enter|again)\b/i.test(text)) return 'newPassword';
  return /\b(current|old)\b/i.test(text) ? 'currentPassword' : 'password';
}

/** sshd puts PAM's messages in front of the next prompt, so only a prompt's last line is its label. */
export function parseChallenge({ instructions, prompts }: KeyboardChallenge): ParsedChallenge {
  const messageLines = [instructions];
  const fields = prompts.map(({ text, isEchoed }) => {
    const lines = text.trim().split(/\r?\n/);
    const label = (lines.pop() ?? '').replace(/\s*:$/, '');
    messageLines.push(...lines);
    return { label, isSecret: !isEchoed };
  });
  return { kind: getKind(fields), message: messageLines.join('\n').trim(), fields };
}
