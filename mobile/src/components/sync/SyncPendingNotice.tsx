import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncStore } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { getErrorCode } from '../../types/errors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const ROW_STYLE = { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } as const;

export function SyncPendingNotice() {
  const navigation = useAppNavigation();
  const error = useSyncStore((status) => status.error);
  if (error === null) return null;
  const label =
    getErrorCode(error) === 'syncCopyDeleted'
      ? 'Sync stopped: the server’s copy was deleted'
      : 'Sync pending';
  return (
    <Touchable label={label} onPress={() => navigation.navigate('SyncSettings')}>
      <Row style={ROW_STYLE}>
        <Icon name="cloud-off" size={16} tone="warning" />
        <AppText variant="caption" tone="warning">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}
