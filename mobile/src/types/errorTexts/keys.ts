import type { ErrorOverrides, ErrorTexts } from './errorText';

export const KEY_ERROR_TEXTS = {
  keyIsPublic: {
    title: 'Not a private key',
    message:
      'This is the public half of a key. Choose the private one: usually the file of the same name without “.pub”.',
  },
  keyCorrupt: {
    title: 'Key damaged',
    message: 'This key is damaged or incomplete. Copy it again from its source.',
  },
  keyIsPutty: {
    title: 'PuTTY key',
    message:
      'This is a PuTTY key. In PuTTYgen, choose Conversions, then Export OpenSSH key, and import that file.',
  },
  keyNotFound: {
    title: 'No private key',
    message: 'No private key was found. A key starts with a “BEGIN … PRIVATE KEY” line.',
  },
  keyFileTooLarge: {
    title: 'File too large',
    message: 'This is larger than 64 KiB, so it is not an SSH key.',
  },
  keyUnsupported: {
    title: 'Key not supported',
    message:
      'This kind of key or its encryption is not supported. Use an Ed25519, RSA or ECDSA key; DSA and hardware (sk-) keys do not work.',
  },
  keyMissing: {
    title: 'Key not on this device',
    message: 'The private key is not on this device. Import it again, or create a new key.',
  },
  keyInstallFailed: {
    title: 'Key not installed',
    message:
      'The server could not write to ~/.ssh/authorized_keys. Check that your home folder is writable and has free space.',
  },
  keyNotAccepted: {
    title: 'Key not accepted',
    message:
      'The key is in ~/.ssh/authorized_keys, but the server did not accept it. The server may forbid key sign-in, or others may have write access to your home folder.',
  },
  certificateNotFound: {
    title: 'No certificate',
    message:
      'No certificate was found. It is the one line in the file whose name ends in “-cert.pub”.',
  },
  certificateCorrupt: {
    title: 'Certificate damaged',
    message: 'This certificate is damaged or incomplete. Copy it again from its source.',
  },
  certificateOfOtherKey: {
    title: 'Certificate of another key',
    message:
      'This certificate was issued for another key. Have this key’s public key signed, or attach it to the other one.',
  },
  certificateOfHost: {
    title: 'Not a user certificate',
    message: 'This is a host certificate, which cannot sign you in. Ask for a user certificate.',
  },
  keyDerivationFailed: {
    title: 'Key not unlocked',
    message: 'The key could not be unlocked. Try again.',
  },
} satisfies ErrorTexts;

export const KEY_ERROR_OVERRIDES = {
  notPlainText: {
    message: 'This is not a plain text file. If it is a key, save it as UTF-8 and try again.',
  },
} satisfies ErrorOverrides;
