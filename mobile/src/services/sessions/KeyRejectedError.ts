import { CodedError } from '../../types/errors';
import type { KeyCertificate } from '../../types/sshKey';
import { isCertificateExpired } from '../keys/certificates';

function getRejectionCode(certificate: KeyCertificate | undefined) {
  if (!certificate) return 'keyRejected';
  return isCertificateExpired(certificate, Date.now())
    ? 'certificateExpired'
    : 'certificateRejected';
}

/** The server accepted neither a key nor its certificate. */
export class KeyRejectedError extends CodedError {
  /** Whether a password could sign in, to install the key. */
  readonly isPasswordOffered: boolean;

  constructor(certificate: KeyCertificate | undefined, methods: string[]) {
    super(getRejectionCode(certificate), `Public key was rejected: methods=${methods.join()}`);
    this.isPasswordOffered =
      methods.includes('password') || methods.includes('keyboard-interactive');
  }
}
