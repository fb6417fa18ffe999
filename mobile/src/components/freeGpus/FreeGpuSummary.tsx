import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGpuServers } from '../../hooks/useGpuServers';
import { formatCount } from '../../services/formatValues';
import { DEFAULT_GPU_FILTER } from '../../services/freeGpus/listFreeGpus';
import { SectionHeading } from '../sessions/SectionHeading';

/** The heading of the server list. It counts only the servers that were read recently. */
export function FreeGpuSummary() {
  const navigation = useAppNavigation();
  const servers = useGpuServers(DEFAULT_GPU_FILTER).filter(({ isRecent }) => isRecent);
  const freeCount = servers.reduce((sum, { gpus }) => sum + gpus.length, 0);
  const totalCount = servers.reduce((sum, { snapshot }) => sum + snapshot.gpus.length, 0);
  const formatSummary = (count: string) =>
    servers.length > 0 ? `${count} free` : 'Find a free GPU';
  return (
    <SectionHeading
      title="Servers"
      linkText={formatSummary(formatCount(freeCount, 'GPU'))}
      linkLabel={formatSummary(`${freeCount} of ${formatCount(totalCount, 'GPU')}`)}
      onPress={() => navigation.navigate('FreeGpus')}
    />
  );
}
