import { StyleSheet, View } from 'react-native';

import { useReading } from '../../hooks/useTelemetry';
import { GpuTab } from '../monitor/GpuTab';
import type { MonitorTabProps } from '../monitor/monitorTabProps';
import { SystemTab } from '../monitor/SystemTab';

/** The display takes no input, so it shows two sections of the monitor at once. */
export function DisplayMonitor(props: MonitorTabProps) {
  const hasGpus = useReading(props.telemetry.gpus).value !== null;
  return (
    <View style={styles.columns}>
      {hasGpus && (
        <View style={styles.gpus}>
          <GpuTab {...props} />
        </View>
      )}
      <View style={styles.system}>
        <SystemTab {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', minHeight: 0 },
  gpus: { flex: 3 },
  system: { flex: 1 },
});
