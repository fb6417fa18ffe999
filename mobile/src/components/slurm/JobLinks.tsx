import { useSessionServices } from '../../hooks/useSession';
import { useVisiblePolling } from '../../hooks/useSlurm';
import { useReading } from '../../hooks/useTelemetry';
import { useOpenPage } from '../../hooks/useWebServices';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

/** The notebooks and other pages that a running job has announced in its log. */
export function JobLinks({ profileId, jobId }: { profileId: string; jobId: string }) {
  const poller = useSessionServices(profileId)?.slurm.getLinkPoller(jobId);
  useVisiblePolling(poller);
  const links = useReading(poller).value ?? [];
  const openPage = useOpenPage();
  if (links.length === 0) return null;
  return (
    <ListSection
      title="Links in the log"
      footer="They open through the login node. Start Jupyter with --ip=0.0.0.0 so that it can be reached."
    >
      {links.map((link) => (
        <ListRow
          key={link.port}
          icon="globe"
          title={`Open ${link.host}:${link.port}`}
          onPress={() => openPage(profileId, link)}
        />
      ))}
    </ListSection>
  );
}
