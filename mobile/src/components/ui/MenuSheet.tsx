import { View } from 'react-native';

import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { SheetList } from './SheetList';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shows a check mark, for a menu that picks one value. */
  isSelected?: boolean;
  /** True for an item that replaces the menu with a further step. */
  preventsDismiss?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** False entries are omitted, so that an item can be conditional. */
  items: (MenuItem | false)[];
  onDismiss(): void;
}

/** A sheet of actions or choices. It dismisses itself before the chosen item runs. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const styles = useStyles();
  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <SheetList
        items={items.filter((item) => item !== false)}
        getKey={(_, index) => String(index)}
        gap="xs"
        renderItem={(item) => (
          <View style={styles.item}>
            <ListRow
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              tone={item.isDestructive ? 'error' : undefined}
              accessory={item.isSelected ? <Icon name="check" tone="primary" /> : null}
              onPress={() => {
                if (!item.preventsDismiss) sheetProps.onDismiss();
                item.onPress();
              }}
            />
          </View>
        )}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { borderRadius: radius.card, backgroundColor: colors.raised },
}));
