/** Matches `*` and `?` as ssh_config(5) does, without the backtracking cost of a RegExp. */
export function matchPattern(text: string, pattern: string): boolean {
  let textIndex = 0;
  let patternIndex = 0;
  let lastStar: { patternIndex: number; textIndex: number } | null = null;
  while (textIndex < text.length) {
    const character = pattern[patternIndex];
    if (character === '*') {
      patternIndex += 1;
      lastStar = { patternIndex, textIndex };
    } else if (character === '?' || character === text[textIndex]) {
      patternIndex += 1;
      textIndex += 1;
    } else if (lastStar) {
      lastStar.textIndex += 1;
      ({ patternIndex, textIndex } = lastStar);
    } else {
      return false;
    }
  }
  return /^\**$/.test(pattern.slice(patternIndex));
}

/** True when some pattern matches and no negated pattern does. */
export function matchPatternList(text: string, patterns: string[]): boolean {
  let isMatch = false;
  for (const pattern of patterns) {
    if (!pattern.startsWith('!')) isMatch ||= matchPattern(text, pattern);
    else if (matchPattern(text, pattern.slice(1))) return false;
  }
  return isMatch;
}

/** True for a pattern that names exactly one host. */
export function isAlias(pattern: string): boolean {
  return pattern !== '' && !/^!|[*?]/.test(pattern);
}
