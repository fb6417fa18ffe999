import { addProfile, createFakeRuntime } from '../../../test/fakes/createFakeRuntime';
import { waitUntil } from '../../../test/support/waitUntil';
import { snippetFormSchema } from '../services/snippets/snippetForm';
import { sortSnippets } from '../services/snippets/snippetOrder';

let runtime;
const getSnippets = () => sortSnippets(runtime.snippets.store.getState());
const addSnippet = (title, scope = 'global') =>
  runtime.snippets.saveSnippet({ title, command: 'ls', scope });

beforeEach(async () => {
  runtime = await createFakeRuntime();
  for (const title of ['a', 'b', 'c']) await addSnippet(title);
});

test('moves a snippet without changing another', async () => {
  const [first, second, third] = getSnippets();
  await runtime.snippets.moveSnippet(third.id, 1);
  expect(getSnippets()).toEqual([first, expect.objectContaining({ title: 'c' }), second]);
});

test('keeps the position of an edited snippet', async () => {
  await runtime.snippets.updateSnippet(getSnippets()[0].id, { title: 'edited' });
  expect(getSnippets().map(({ title }) => title)).toEqual(['edited', 'b', 'c']);
});

test('deletes the snippets of a deleted profile', async () => {
  const profile = await addProfile(runtime);
  await addSnippet('scoped', profile.id);
  await runtime.profiles.deleteProfile(profile.id);
  await waitUntil(() => getSnippets().length === 3);
  expect(getSnippets().map(({ title }) => title)).toEqual(['a', 'b', 'c']);
});

test('removes the trailing newline of a pasted command', () => {
  expect(
    snippetFormSchema.parse({ title: 'a', command: 'cd\r\nls \r\n\r\n', scope: 'global' }).command,
  ).toBe('cd\nls ');
});
