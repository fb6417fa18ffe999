import { useNow } from '../../hooks/useNow';
import { isCertificateExpired } from '../../services/keys/certificates';
import type { KeyCertificate } from '../../types/sshKey';
import { Chip } from '../ui/Chip';

export function CertificateChip({ certificate }: { certificate: KeyCertificate }) {
  return isCertificateExpired(certificate, useNow(60_000)) ? (
    <Chip icon="alert-triangle" tone="warning" label="Certificate expired" />
  ) : (
    <Chip icon="award" label="Certificate" />
  );
}
