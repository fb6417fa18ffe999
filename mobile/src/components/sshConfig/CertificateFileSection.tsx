import { useState } from 'react';

import { useKeyStore } from '../../hooks/useStores';
import { getFileName } from '../../services/sshConfig/identityFiles';
import { CertificateSheet } from '../keys/CertificateSheet';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

const MAX_ROW_COUNT = 10;

/** `keyIds` maps each CertificateFile path to the key of its host, where that is on this device. */
export function CertificateFileSection({ keyIds }: { keyIds: Map<string, string | undefined> }) {
  const keys = useKeyStore();
  const [openedPath, setOpenedPath] = useState<string>();
  const findKey = (path: string) => keys.find(({ id }) => id === keyIds.get(path));
  const openedKey = openedPath === undefined ? undefined : findKey(openedPath);

  function renderRow(path: string) {
    const key = findKey(path);
    const fileName = getFileName(path);
    if (!key)
      return <ListRow key={path} icon="award" title={fileName} subtitle="Needs its key first" />;
    return (
      <ListRow
        key={path}
        icon={key.certificate ? 'check' : 'award'}
        title={key.certificate ? `${key.name} has a certificate` : `Attach ${fileName}`}
        subtitle={path}
        isSubtitleMonospace
        onPress={() => setOpenedPath(path)}
      />
    );
  }

  if (keyIds.size === 0) return null;
  return (
    <>
      <ListSection title="Certificates" footer="You can also attach one when you first connect.">
        {[...keyIds.keys()].slice(0, MAX_ROW_COUNT).map(renderRow)}
      </ListSection>
      {openedKey && (
        <CertificateSheet sshKey={openedKey} onDismiss={() => setOpenedPath(undefined)} />
      )}
    </>
  );
}
