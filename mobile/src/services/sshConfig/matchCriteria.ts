import { matchPatternList } from './matchPattern';

/** The values that a Match line is tested against. `user` is undefined until a line sets it. */
export type MatchSubject = Record<'host' | 'originalhost' | 'user', string | undefined>;

interface Criterion {
  name: string;
  isNegated: boolean;
  argument: string;
}

const CRITERIA_WITHOUT_ARGUMENT = ['all', 'canonical', 'final'];
const SUPPORTED_CRITERIA = ['all', 'host', 'originalhost', 'user'];

function readCriteria(words: string[]): Criterion[] {
  const remainingWords = [...words].reverse();
  const criteria: Criterion[] = [];
  for (let word = remainingWords.pop(); word !== undefined; word = remainingWords.pop()) {
    const [, negation, name = '', attachedArgument] = /^(!?)([^=]*)(?:=(.+))?/.exec(word) ?? [];
    const needsArgument = !CRITERIA_WITHOUT_ARGUMENT.includes(name.toLowerCase());
    const argument = attachedArgument ?? (needsArgument ? remainingWords.pop() : '') ?? '';
    criteria.push({ name: name.toLowerCase(), isNegated: negation === '!', argument });
  }
  return criteria;
}

function testCriterion({ name, argument }: Criterion, subject: MatchSubject): boolean | undefined {
  if (name === 'all') return true;
  if (name !== 'host' && name !== 'originalhost' && name !== 'user') return undefined;
  const value = subject[name];
  if (value === undefined) return undefined;
  return name === 'user'
    ? matchPatternList(value, argument.split(','))
    : matchPatternList(value.toLowerCase(), argument.toLowerCase().split(','));
}

export function hasUnsupportedCriterion(words: string[]): boolean {
  return readCriteria(words).some(({ name }) => !SUPPORTED_CRITERIA.includes(name));
}

/** Undefined when the result depends on the user's computer, as `exec` and `localuser` do. */
export function evaluateMatch(words: string[], subject: MatchSubject): boolean | undefined {
  const results = readCriteria(words).map((criterion) => {
    const result = testCriterion(criterion, subject);
    return result === undefined ? undefined : result !== criterion.isNegated;
  });
  if (results.includes(false)) return false;
  return results.includes(undefined) ? undefined : true;
}
