import { Linking, StyleSheet } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { AppText } from './AppText';

// The capture group keeps each URL at an odd index of the split result.
const WEB_URL = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

/** Text from a server, in which http and https links open in the system browser. */
export function LinkedText({ text }: { text: string }) {
  const { notices } = useRuntime();
  return (
    <AppText variant="caption" tone="muted" selectable>
      {text
        .trim()
        .split(WEB_URL)
        .map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText
              key={index}
              role="link"
              variant="caption"
              tone="primary"
              style={styles.link}
              onPress={() => Linking.openURL(part).catch(notices.showError)}
            >
              {part}
            </AppText>
          ),
        )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
