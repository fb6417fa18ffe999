import { StyleSheet } from 'react-native';

import { useAlertRuleStore } from '../../hooks/useStores';
import { findRule } from '../../services/alerts/alertRules';
import {
  formatMemoryUsage,
  formatNumber,
  formatQuantity,
} from '../../services/telemetry/formatReadings';
import {
  isGpuFree,
  shortenGpuName,
  type Gpu,
  type ThrottleReason,
} from '../../services/telemetry/gpu/gpu';
import { getVramPercent } from '../../services/telemetry/history/chartSeries';
import type { Tone } from '../../theme/themes';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Gauge, TitleRow } from './metricViews';

interface GpuWarning {
  icon: IconName;
  tone: Tone;
  text: string;
}

const THROTTLE_WARNINGS: Record<ThrottleReason, GpuWarning> = {
  thermal: { icon: 'thermometer', tone: 'warning', text: 'Slowed down by heat' },
  powerSupply: { icon: 'zap-off', tone: 'warning', text: 'Slowed down by the power supply' },
  hardware: {
    icon: 'alert-triangle',
    tone: 'warning',
    text: 'Slowed down to protect the hardware',
  },
  powerLimit: { icon: 'zap', tone: 'muted', text: 'Held at its power limit' },
  clockSetting: { icon: 'sliders', tone: 'muted', text: 'Held back by a clock setting' },
};

function getWarnings(gpu: Gpu): GpuWarning[] {
  const notes = gpu.throttleReasons.map((reason) => THROTTLE_WARNINGS[reason]);
  if (isGpuFree(gpu)) notes.push({ icon: 'check-circle', tone: 'success', text: 'Free' });
  if (gpu.isMigEnabled) {
    notes.push({ icon: 'grid', tone: 'muted', text: 'Split with MIG, which hides utilisation' });
  }
  return notes;
}

export function GpuCard({ profileId, gpu }: { profileId: string; gpu: Gpu }) {
  const { threshold } = findRule(useAlertRuleStore()[profileId] ?? [], profileId, 'gpuTemp');
  const title = `GPU ${gpu.index}`;
  if (gpu.fault !== null) {
    return (
      <Callout
        tone="error"
        title={`${title} is not responding`}
        message={`${gpu.busId}: ${gpu.fault}`}
      />
    );
  }

  const vramPercent = getVramPercent(gpu);
  const temperature = formatQuantity(gpu.tempC, ' °C');
  const memory =
    gpu.memUsed === null ? 'VRAM unknown' : formatMemoryUsage(gpu.memUsed, gpu.memTotal);
  const power =
    gpu.powerLimitWatts === null
      ? formatQuantity(gpu.powerWatts, ' W')
      : `${formatNumber(gpu.powerWatts)} / ${formatQuantity(gpu.powerLimitWatts, ' W')}`;
  return (
    <Card>
      <Row gap="md">
        <Gauge label={`${title} utilisation`} percent={gpu.util} />
        <Column isFlexible gap="xs">
          <TitleRow title={title} note={shortenGpuName(gpu.name)}>
            <AppText
              variant="caption"
              isMonospace
              tone={(gpu.tempC ?? 0) > threshold ? 'warning' : 'text'}
            >
              {temperature}
            </AppText>
          </TitleRow>
          <ProgressBar
            label={`${title} memory`}
            tone="vram"
            fraction={vramPercent && vramPercent / 100}
          />
          <Row isWrapping style={styles.metrics}>
            {[memory, power].map((text, index) => (
              <AppText key={index} variant="micro" tone="muted" isMonospace>
                {text}
              </AppText>
            ))}
          </Row>
        </Column>
      </Row>
      {getWarnings(gpu).map(({ icon, tone, text }) => (
        <Row key={text}>
          <Icon name={icon} size={15} tone={tone} />
          <AppText variant="caption" tone={tone} style={styles.noteText}>
            {text}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { justifyContent: 'space-between', rowGap: 0 },
  noteText: { flex: 1 },
});
