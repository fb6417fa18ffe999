import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncStore } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const ROW_STYLE = { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } as const;

export function SyncPendingNotice() {
  const navigation = useAppNavigation();
  const hasFailed = useSyncStore(({ error }) => error !== null);
  if (!hasFailed) return null;
  return (
    <Touchable label="Sync pending" onPress={() => navigation.navigate('SyncSettings')}>
      <Row style={ROW_STYLE}>
        <Icon name="cloud-off" size={16} tone="warning" />
        <AppText variant="caption" tone="warning">
          Sync pending
        </AppText>
      </Row>
    </Touchable>
  );
}
