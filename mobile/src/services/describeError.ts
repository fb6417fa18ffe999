import { getErrorCode } from '../types/errors';
import { ERROR_OVERRIDES, ERROR_TEXTS } from '../types/errorTexts';
import type { ErrorOverrides, ErrorText } from '../types/errorTexts/errorText';
import { formatHostAndPort } from './profiles/formatAddress';
import { ConnectionError } from './sessions/openConnection';
import { ToolError } from './telemetry/engine/probe';

export interface ErrorContext {
  /** Selects that feature's wording for codes that several features share. */
  feature?: keyof typeof ERROR_OVERRIDES;
  /** The target of a connection. A failure at any other hop names that jump host. */
  profileId?: string;
}

export interface ErrorDescription {
  title: string;
  message: string;
  /** What a tool on the server printed. */
  detail: string | null;
}

function getErrorText(error: unknown, feature: ErrorContext['feature']): ErrorText {
  const code = getErrorCode(error);
  const hopOverrides: ErrorOverrides =
    error instanceof ConnectionError ? ERROR_OVERRIDES.connection : {};
  const featureOverrides: ErrorOverrides = feature ? ERROR_OVERRIDES[feature] : {};
  return { ...ERROR_TEXTS[code], ...hopOverrides[code], ...featureOverrides[code] };
}

/** The text for the user, for anything that was thrown. */
export function describeError(
  error: unknown,
  { feature, profileId }: ErrorContext = {},
): ErrorDescription {
  const { title, message } = getErrorText(error, feature);
  const hop = error instanceof ConnectionError ? error.hop : undefined;
  const parameters = {
    cause: error instanceof Error ? error.message : String(error),
    address: hop && formatHostAndPort(hop),
    host: hop?.host,
    username: hop?.username,
  };
  const text = typeof message === 'string' ? message : message(parameters);
  const isJumpHost = hop !== undefined && profileId !== undefined && hop.id !== profileId;
  return {
    title,
    message: isJumpHost ? `At jump host ${hop.name}: ${text}` : text,
    detail: (error instanceof ToolError && error.detail) || null,
  };
}
