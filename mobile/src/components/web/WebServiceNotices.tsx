import { useEffect, useRef } from 'react';

import { useOpenServer } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenPage } from '../../hooks/useWebServices';
import type { Notice } from '../../store/noticeStore';

/** Shows a notice for each scan that found new ports. Its Open action needs the navigator. */
export function WebServiceNotices() {
  const { web, notices, sessions } = useRuntime();
  const openPage = useOpenPage();
  const openServer = useOpenServer();
  const lastNotice = useRef<{ profileId: string; notice: Notice } | null>(null);

  useEffect(
    () =>
      sessions.store.subscribe(({ services }) => {
        const { profileId = '', notice } = lastNotice.current ?? {};
        if (!services[profileId] && notices.store.getState().notice === notice)
          notices.dismissNotice();
      }),
    [sessions, notices],
  );
  useEffect(
    () =>
      web.store.subscribe(({ portNotice }, previous) => {
        if (!portNotice || portNotice === previous.portNotice) return;
        const { profileId, text, port } = portNotice;
        const onPress = () =>
          port === null ? openServer(profileId, 'Web') : openPage(profileId, { host: null, port });
        lastNotice.current = { profileId, notice: { text, action: { label: 'Open', onPress } } };
        notices.showNotice(lastNotice.current.notice);
      }),
    [web, notices, openPage, openServer],
  );
  return null;
}
