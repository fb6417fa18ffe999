import { memo } from 'react';

import type { Tone } from '../../theme/themes';
import { Dot } from '../monitor/metricViews';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';

interface LegendEntryProps {
  label: string;
  tone: Tone;
  valueText: string;
}

export const LegendEntry = memo(function LegendEntry({ label, tone, valueText }: LegendEntryProps) {
  return (
    <Row gap="xs">
      <Dot tone={tone} />
      <AppText variant="caption">
        {label}{' '}
        <AppText variant="caption" isBold>
          {valueText}
        </AppText>
      </AppText>
    </Row>
  );
});
