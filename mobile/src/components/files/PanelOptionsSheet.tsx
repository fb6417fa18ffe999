import { useWindowDimensions } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useFileSettingsStore } from '../../hooks/useStores';
import { SORT_FIELDS } from '../../services/files/sortEntries';
import { space } from '../../theme/tokens';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/ListRow';
import { ListSection, Section } from '../ui/ListSection';
import type { MenuItem } from '../ui/MenuSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';

const SORT_LABELS = { name: 'Name', kind: 'Kind', size: 'Size', date: 'Date' };
const SORT_OPTIONS = SORT_FIELDS.map((value) => ({ value, label: SORT_LABELS[value] }));
const MIN_ACTION_WIDTH = 125;
const ACTION_STYLE = {
  flexGrow: 1,
  flexBasis: '45%',
  alignSelf: 'stretch',
  paddingHorizontal: space.sm,
} as const;

interface PanelOptionsSheetProps {
  title: string;
  path: string;
  actions: MenuItem[];
  canStack: boolean;
  onDismiss(): void;
}

export function PanelOptionsSheet({
  title,
  path,
  actions,
  canStack,
  onDismiss,
}: PanelOptionsSheetProps) {
  const { notices, fileSettings } = useRuntime();
  const settings = useFileSettingsStore();
  const { sortOrder } = settings;
  const { fontScale } = useWindowDimensions();
  const updateSettings = (changes: Partial<typeof settings>) =>
    fileSettings.updateSettings(changes).catch(notices.showError);

  return (
    <BottomSheet title={title} subtitle={path} dismissLabel="Done" onDismiss={onDismiss}>
      <Row isWrapping>
        {actions.map(({ label, icon, onPress }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant="secondary"
            style={[ACTION_STYLE, { minWidth: MIN_ACTION_WIDTH * fontScale }]}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </Row>
      <Section title="Sort by">
        <SegmentedControl
          label="Sort by"
          options={SORT_OPTIONS}
          value={sortOrder.field}
          onChange={(field) =>
            updateSettings({
              sortOrder: { field, isDescending: field === 'size' || field === 'date' },
            })
          }
        />
      </Section>
      <ListSection>
        <SwitchRow
          title="Descending"
          value={sortOrder.isDescending}
          onChange={(isDescending) => updateSettings({ sortOrder: { ...sortOrder, isDescending } })}
        />
        <SwitchRow
          title="Show hidden files"
          value={settings.isHiddenShown}
          onChange={(isHiddenShown) => updateSettings({ isHiddenShown })}
        />
        {canStack && (
          <SwitchRow
            title="Panels side by side"
            value={settings.isSideBySide}
            onChange={(isSideBySide) => updateSettings({ isSideBySide })}
          />
        )}
      </ListSection>
    </BottomSheet>
  );
}
