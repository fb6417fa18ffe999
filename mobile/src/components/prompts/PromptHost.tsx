import { usePromptStore } from '../../hooks/useStores';
import { ChoiceDialog } from './ChoiceDialog';
import { ConfirmationDialog } from './ConfirmationDialog';
import { HostKeyDialog } from './HostKeyDialog';
import { InputDialog } from './InputDialog';

export function PromptHost() {
  const prompt = usePromptStore(({ prompts }) => prompts[0]);
  switch (prompt?.kind) {
    case 'confirmation':
      return (
        <ConfirmationDialog key={prompt.id} request={prompt.request} respond={prompt.respond} />
      );
    case 'choice':
      return <ChoiceDialog key={prompt.id} request={prompt.request} respond={prompt.respond} />;
    case 'hostKey':
      return <HostKeyDialog key={prompt.id} request={prompt.request} respond={prompt.respond} />;
    case 'input':
      return <InputDialog key={prompt.id} request={prompt.request} respond={prompt.respond} />;
    default:
      return null;
  }
}
