import { useEffect } from 'react';

import { useOpenServer } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenPage } from '../../hooks/useWebServices';

/** Shows a notice for each scan that found new ports. Its Open action needs the navigator. */
export function WebServiceNotices() {
  const { web, notices } = useRuntime();
  const openPage = useOpenPage();
  const openServer = useOpenServer();

  useEffect(
    () =>
      web.store.subscribe(({ portNotice }, previous) => {
        if (!portNotice || portNotice === previous.portNotice) return;
        const { profileId, text, port } = portNotice;
        const onPress = () =>
          port === null ? openServer(profileId, 'Web') : openPage(profileId, { host: null, port });
        notices.showNotice({ text, action: { label: 'Open', onPress } });
      }),
    [web, notices, openPage, openServer],
  );
  return null;
}
