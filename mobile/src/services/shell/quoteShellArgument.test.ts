import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { quoteShellArgument } from './quoteShellArgument';

test('sh reads any quoted text as that text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\'"\\$`;&|*(){}!#~ \n\tx-€') });
  fc.assert(
    fc.property(text, (value) => {
      expect(
        execFileSync('sh', ['-c', `printf %s ${quoteShellArgument(value)}`], { encoding: 'utf8' }),
      ).toBe(value);
    }),
    { seed: 1, numRuns: 60 },
  );
});
