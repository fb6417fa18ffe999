import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { StateView } from '../ui/StateView';

/** Replaces the content of a screen whose session was closed while the screen was open. */
export function SessionEndedView({ message }: { message: string }) {
  const navigation = useAppNavigation();
  return (
    <StateView icon="wifi-off" tone="muted" title="The session has ended" message={message}>
      <Button label="Back to Sessions" onPress={() => navigation.popTo('Sessions')} />
    </StateView>
  );
}
