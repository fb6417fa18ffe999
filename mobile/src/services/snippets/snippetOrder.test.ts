import fc from 'fast-check';

import { createOrderBetween, sortSnippets } from './snippetOrder';

test('puts a snippet at any index, also between snippets of equal order', () => {
  const movesArbitrary = fc.array(fc.tuple(fc.nat(4), fc.nat(4)), {
    minLength: 100,
    maxLength: 200,
  });
  fc.assert(
    fc.property(movesArbitrary, (moves) => {
      let snippets = sortSnippets(
        [0, 0, 0, 1, 5].map((order) => ({ id: crypto.randomUUID(), order })),
      );
      for (const [sourceIndex, targetIndex] of moves) {
        const [moved] = snippets.splice(sourceIndex, 1);
        const order = createOrderBetween(
          moved.id,
          snippets[targetIndex - 1],
          snippets[targetIndex],
        );
        snippets = sortSnippets([...snippets, { ...moved, ...order }]);
        expect(snippets[targetIndex].id).toBe(moved.id);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
