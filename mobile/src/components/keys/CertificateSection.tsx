import { useState } from 'react';

import { useHourCycle } from '../../hooks/useHourCycle';
import { useNow } from '../../hooks/useNow';
import { describeValidity, isCertificateExpired } from '../../services/keys/certificates';
import type { SshKey } from '../../types/sshKey';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { CertificateSheet, getCertificateActionLabel } from './CertificateSheet';

export function CertificateSection({ sshKey, onRemove }: { sshKey: SshKey; onRemove(): void }) {
  const { certificate } = sshKey;
  const now = useNow(60_000);
  const hourCycle = useHourCycle();
  const [isAttaching, setIsAttaching] = useState(false);
  const isExpired = certificate !== undefined && isCertificateExpired(certificate, now);

  return (
    <>
      <ListSection
        title="Certificate"
        footer={
          certificate ? undefined : 'For servers that trust an authority instead of single keys.'
        }
      >
        {certificate && (
          <ListRow
            icon={isExpired ? 'alert-triangle' : 'award'}
            tone={isExpired ? 'error' : undefined}
            title={describeValidity(certificate, hourCycle, now)}
            subtitle={certificate.identity || undefined}
            isSubtitleMonospace
          />
        )}
        {certificate && (
          <ListRow
            icon="users"
            title="Principals"
            subtitle={certificate.principals.join(', ') || 'None listed'}
          />
        )}
        <ListRow
          icon={certificate ? 'refresh-cw' : 'award'}
          title={getCertificateActionLabel(sshKey)}
          onPress={() => setIsAttaching(true)}
        />
        {certificate && (
          <ListRow icon="x" title="Remove certificate" accessory={null} onPress={onRemove} />
        )}
      </ListSection>
      {isAttaching && <CertificateSheet sshKey={sshKey} onDismiss={() => setIsAttaching(false)} />}
    </>
  );
}
