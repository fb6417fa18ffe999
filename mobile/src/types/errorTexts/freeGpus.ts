import type { ErrorOverrides, ErrorTexts } from './errorText';

export const FREE_GPU_ERROR_TEXTS = {
  loginPreviouslyRejected: {
    title: 'Sign-in was rejected earlier',
    message: 'Connect to the server to sign in again.',
  },
} satisfies ErrorTexts;

export const FREE_GPU_ERROR_OVERRIDES = {
  interactionRequired: { title: 'Needs you to sign in' },
} satisfies ErrorOverrides;
