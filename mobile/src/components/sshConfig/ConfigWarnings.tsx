import { formatCount } from '../../services/formatValues';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

const MAX_ROW_COUNT = 30;

export function ConfigWarnings({ warnings }: { warnings: string[] }) {
  if (warnings.length === 0) return null;
  const hiddenCount = warnings.length - MAX_ROW_COUNT;
  return (
    <ListSection
      title="Not imported"
      footer={hiddenCount > 0 ? `And ${formatCount(hiddenCount, 'more line')}.` : undefined}
    >
      {warnings.slice(0, MAX_ROW_COUNT).map((warning) => {
        const [line = '', reason] = warning.split('\n');
        return <ListRow key={warning} icon="slash" title={line} subtitle={reason} />;
      })}
    </ListSection>
  );
}
