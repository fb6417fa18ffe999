import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useLogViewer } from '../../hooks/useLogViewer';
import { describeError } from '../../services/describeError';
import { formatBytes } from '../../services/formatValues';
import type { LogReader } from '../../services/logs/logTypes';
import { joinLabels } from '../../services/telemetry/formatReadings';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { LogPosition } from '../../types/logSource';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Pill } from '../ui/Pill';
import { ScreenHeader } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { LoadingView, StateView } from '../ui/StateView';
import { LogList } from './LogList';
import { LogToolbar } from './LogToolbar';

interface LogViewerProps {
  /** A new reader opens the log again. */
  reader: LogReader;
  title: string;
  location: string;
  startAt: LogPosition;
  /** False while the log's server is not connected. */
  isReachable: boolean;
  headerActions?: ReactNode;
  banner?: ReactNode;
}

export function LogViewer({
  reader,
  title,
  location,
  startAt,
  isReachable,
  headerActions,
  banner,
}: LogViewerProps) {
  const styles = useStyles();
  const controls = useLogViewer(reader, startAt, isReachable);
  const { rows, size, jump, isFollowing, error } = useStore(controls.logWindow.store);
  const [isWrapped, setIsWrapped] = useState(true);
  const failure =
    error !== null && isReachable
      ? describeError(error, { feature: reader.readRecent ? 'telemetry' : 'files' })
      : null;
  const failureText = failure?.detail ?? failure?.message;

  function renderContent() {
    if (rows?.length)
      return <LogList key={jump.count} {...controls} rows={rows} isWrapped={isWrapped} />;
    if (rows)
      return (
        <StateView
          icon="file-text"
          tone="muted"
          title="No output yet"
          message="New lines appear here as they are written."
        />
      );
    if (!isReachable)
      return (
        <StateView
          icon="wifi-off"
          tone="muted"
          title="Not connected"
          message="The log opens once the server is connected."
        />
      );
    if (!failure) return <LoadingView label="Opening the log" />;
    return (
      <StateView
        icon="alert-triangle"
        tone="error"
        title="Could not open the log"
        message={failureText}
      >
        <Button label="Try again" icon="refresh-cw" onPress={() => void controls.openLog()} />
      </StateView>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <ScreenHeader
        title={title}
        subtitle={joinLabels(size !== null && formatBytes(size), location)}
      >
        {isFollowing && isReachable && !failure && (
          <View style={!headerActions && styles.pill}>
            <Pill label="Following" tone="success" />
          </View>
        )}
        {headerActions}
      </ScreenHeader>
      {banner}
      {rows && failureText !== undefined && (
        <View style={styles.callout}>
          <Callout tone="error" title="Could not read more of the log" message={failureText} />
        </View>
      )}
      <Column isFlexible style={styles.content}>
        {renderContent()}
      </Column>
      {rows && <LogToolbar {...controls} isWrapped={isWrapped} onWrappedChange={setIsWrapped} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { borderTopWidth: 1, borderTopColor: colors.border },
  container: { flex: 1 },
  pill: { paddingRight: space.sm },
  callout: { padding: space.md },
}));
