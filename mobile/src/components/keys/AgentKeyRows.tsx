import { useState } from 'react';
import { View } from 'react-native';

import { useKeyStore } from '../../hooks/useStores';
import { CheckboxRow, ListRow, SwitchRow } from '../ui/ListRow';
import { TruncatedList } from '../ui/TruncatedList';

interface AgentKeyRowsProps {
  keyIds: string[];
  onChange(keyIds: string[]): void;
}

/** The switch of agent forwarding, and the keys to choose from while it is on. */
export function AgentKeyRows({ keyIds, onChange }: AgentKeyRowsProps) {
  const keys = useKeyStore();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasChosenKey = keys.some(({ id }) => keyIds.includes(id));
  const isOn = isExpanded || hasChosenKey;

  function changeSwitch(value: boolean) {
    setIsExpanded(value);
    if (!value) onChange([]);
  }

  function changeKey(keyId: string, isChosen: boolean) {
    setIsExpanded(true);
    onChange(isChosen ? [...keyIds, keyId] : keyIds.filter((id) => id !== keyId));
  }

  if (keys.length === 0) {
    return (
      <ListRow
        icon="key"
        title="Agent forwarding"
        subtitle="Off until you create or import a key"
      />
    );
  }
  return (
    <View>
      <SwitchRow
        icon="key"
        title="Agent forwarding"
        subtitle={
          isOn && !hasChosenKey
            ? 'Choose at least one key'
            : 'Lets the server use keys you choose, as for git pull'
        }
        value={isOn}
        onChange={changeSwitch}
      />
      {isOn && (
        <TruncatedList
          title="Keys to forward"
          items={keys}
          getKey={({ id }) => id}
          gap="xs"
          renderItem={({ id, name, fingerprint }) => (
            <CheckboxRow
              title={name}
              subtitle={fingerprint}
              isSubtitleMonospace
              value={keyIds.includes(id)}
              onChange={(isChosen) => changeKey(id, isChosen)}
            />
          )}
        />
      )}
    </View>
  );
}
