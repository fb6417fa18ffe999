import { useRuntime } from '../../hooks/useRuntime';
import type { Notice } from '../../store/noticeStore';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

const NOTICE_ICONS = { info: 'info', success: 'check-circle', error: 'alert-circle' } as const;

export function NoticeCard({ notice: { text, tone = 'info', action } }: { notice: Notice }) {
  const styles = useStyles();
  const { notices } = useRuntime();
  return (
    <Row role="status" style={styles.notice}>
      <Icon name={NOTICE_ICONS[tone]} size={18} tone={tone} />
      <AppText variant="caption" numberOfLines={10} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            notices.dismissNotice();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="x"
        label="Dismiss notice"
        size={16}
        tone="muted"
        onPress={notices.dismissNotice}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 16px #00000040',
  },
  text: { flex: 1, paddingVertical: space.sm },
}));
