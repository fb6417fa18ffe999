import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';

import { ForwardCard } from '../components/forwards/ForwardCard';
import { ForwardSheet } from '../components/forwards/ForwardSheet';
import { Button } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import { SectionTitle } from '../components/ui/ListSection';
import { MenuSheet } from '../components/ui/MenuSheet';
import { ScreenList } from '../components/ui/ScreenList';
import { Column } from '../components/ui/Stack';
import { StateView } from '../components/ui/StateView';
import { useRuntime } from '../hooks/useRuntime';
import { useSessionServices } from '../hooks/useSession';
import { useForwardStore } from '../hooks/useStores';
import { describeForwardEnds, FORWARD_KIND_LABELS } from '../services/forwards/describeForward';
import type { ServerToolProps } from '../types/navigation';
import type { PortForward } from '../types/portForward';

type Sheet = { type: 'menu'; forward: PortForward } | { type: 'editor'; forward?: PortForward };

export function PortForwardsScreen({ profileId }: ServerToolProps) {
  const { forwards, prompts, notices } = useRuntime();
  const startedForwards = useSessionServices(profileId)?.forwards;
  const savedForwards = useForwardStore((allForwards) => allForwards[profileId]) ?? [];
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const dismissSheet = () => setSheet(null);

  async function copyAddress(forward: PortForward) {
    await Clipboard.setStringAsync(describeForwardEnds(forward).listenAddress);
    notices.showNotice({ text: 'Address copied', tone: 'success' });
  }

  async function deleteForward(forward: PortForward) {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Delete the forward on port ${forward.bindPort}?`,
      message: 'Its open connections will close.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await forwards.deleteForward(forward);
  }

  const addButton = (
    <Button label="Add forward" icon="plus" onPress={() => setSheet({ type: 'editor' })} />
  );
  return (
    <>
      {savedForwards.length === 0 || !startedForwards ? (
        <StateView
          icon="share-2"
          title="No port forwards"
          message="Let another app on this device reach a database or an API behind the server, or use the server as a SOCKS5 proxy."
        >
          {addButton}
        </StateView>
      ) : (
        <ScreenList
          items={savedForwards}
          header={<SectionTitle>Port forwards</SectionTitle>}
          renderItem={(forward) => (
            <ForwardCard
              key={forward.id}
              forward={forward}
              startedForwards={startedForwards}
              onShowMenu={() => setSheet({ type: 'menu', forward })}
            />
          )}
          footer={
            <Column gap="xxl">
              {addButton}
              <Callout
                icon="shield"
                title="Who can reach these"
                message="Any app on this device can use a running local or SOCKS5 forward, even while Tensorside is locked or in the background. Any user of the server can use a remote forward. Other machines cannot."
              />
            </Column>
          }
        />
      )}
      {sheet?.type === 'editor' && (
        <ForwardSheet
          profileId={profileId}
          forward={sheet.forward}
          otherForwards={savedForwards.filter(({ id }) => id !== sheet.forward?.id)}
          onDismiss={dismissSheet}
        />
      )}
      {sheet?.type === 'menu' && (
        <MenuSheet
          title={`${FORWARD_KIND_LABELS[sheet.forward.kind]} forward`}
          subtitle={describeForwardEnds(sheet.forward).listenAddress}
          items={[
            {
              label: 'Copy address',
              icon: 'copy',
              onPress: () => copyAddress(sheet.forward).catch(notices.showError),
            },
            {
              label: 'Edit',
              icon: 'edit-2',
              onPress: () => setSheet({ ...sheet, type: 'editor' }),
            },
            {
              label: 'Delete',
              icon: 'trash-2',
              isDestructive: true,
              onPress: () => deleteForward(sheet.forward).catch(notices.showError),
            },
          ]}
          onDismiss={dismissSheet}
        />
      )}
    </>
  );
}
