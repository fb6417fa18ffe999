import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useConnectionDetails } from '../../hooks/useConnectionDetails';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionState } from '../../hooks/useSession';
import { useSignInHint } from '../../hooks/useSignInHint';
import { describeError } from '../../services/describeError';
import { formatLogin } from '../../services/profiles/formatAddress';
import type { ConnectionStep } from '../../services/sessions/connectionTypes';
import { isConnectionStep } from '../../services/sessions/ServerSession';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ServerProfile } from '../../types/profile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LinkedText } from '../ui/LinkedText';
import { Row } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { ConnectionActions } from './ConnectionActions';
import { ConnectionDetailsSheet } from './ConnectionDetailsSheet';

const STEPS: { step: ConnectionStep; label: string }[] = [
  { step: 'connecting', label: 'Reach the server' },
  { step: 'hostCheck', label: 'Check its host key' },
  { step: 'authenticating', label: 'Sign in' },
];

function StepList({ currentStep }: { currentStep: ConnectionStep }) {
  const { colors } = useTheme();
  const currentIndex = STEPS.findIndex(({ step }) => step === currentStep);
  return (
    <Card style={styles.card}>
      {STEPS.map(({ step, label }, index) => (
        <Row key={step} gap="md" accessible aria-label={label} aria-busy={index === currentIndex}>
          <View style={styles.stepIcon}>
            {index === currentIndex && <ActivityIndicator size="small" color={colors.primary} />}
            {index < currentIndex && <Icon name="check-circle" tone="success" />}
            {index > currentIndex && <Icon name="circle" tone="muted" />}
          </View>
          <AppText tone={index > currentIndex ? 'muted' : 'text'} isBold={index === currentIndex}>
            {label}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

/** Fills the server screen until the session has connected for the first time. */
export function ConnectionProgress({ profile }: { profile: ServerProfile }) {
  const { sessions } = useRuntime();
  const { status, error, currentHop, banner } = useSessionState(profile.id, (state) => state);
  const { shownAttempt, showDetails, hideDetails } = useConnectionDetails(profile.id);
  const signInHint = useSignInHint(profile.id);
  const bannerCard = banner !== '' && (
    <Card style={styles.card}>
      <LinkedText text={banner} />
    </Card>
  );

  if (isConnectionStep(status)) {
    const hop = currentHop ?? profile;
    return (
      <StateView
        icon="server"
        title={
          hop.id === profile.id ? `Connecting to ${hop.name}` : `Connecting through ${hop.name}`
        }
        message={formatLogin(hop)}
      >
        <StepList currentStep={status} />
        {bannerCard}
        {signInHint !== null && <Callout icon="clock" message={signInHint} />}
        <Button
          label="Cancel connection"
          variant="secondary"
          onPress={() => sessions.openSession(profile.id).disconnect()}
        />
      </StateView>
    );
  }

  const description = error
    ? describeError(error, { profileId: profile.id })
    : { title: 'Not connected', message: formatLogin(profile) };
  return (
    <StateView
      icon={error ? 'alert-triangle' : 'server'}
      tone={error ? 'error' : 'muted'}
      {...description}
    >
      {bannerCard}
      <ConnectionActions profile={profile} error={error} />
      {error && (
        <Button label="Details" icon="info" variant="plain" onPress={() => showDetails(error)} />
      )}
      {shownAttempt && <ConnectionDetailsSheet attempt={shownAttempt} onDismiss={hideDetails} />}
    </StateView>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  stepIcon: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
});
