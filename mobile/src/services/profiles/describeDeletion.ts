import { formatCount } from '../formatValues';

interface ProfileDeletion {
  hasSession: boolean;
  isSynced: boolean;
  snippetCount: number;
  forwardCount: number;
  /** The servers that connect through it. */
  dependantNames: string[];
}

/** Everything that is lost with a server, in the user's words. */
export function describeDeletion({
  hasSession,
  isSynced,
  snippetCount,
  forwardCount,
  dependantNames,
}: ProfileDeletion): string {
  const items = [
    'saved password',
    snippetCount > 0 && formatCount(snippetCount, 'snippet'),
    forwardCount > 0 && formatCount(forwardCount, 'forward'),
    'alerts',
  ];
  const sentences = [
    `Its ${items.filter(Boolean).join(', ')} and job history are removed${isSynced ? ', on every synced device' : ''}.`,
    hasSession &&
      'Its session closes, which ends its transfers and ordinary shells. You are asked before a running program ends.',
    dependantNames.length > 0 &&
      `It is the jump host of ${dependantNames.join(', ')}, which cannot connect until you choose another, and must then be given any password again.`,
    'Files on the server are not touched.',
  ];
  return sentences.filter(Boolean).join('\n\n');
}
