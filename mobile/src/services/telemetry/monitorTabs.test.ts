import { orderMonitorTabs } from './monitorTabs';

test.each([
  [{}, ['System', 'Processes', 'GPU']],
  [{ tools: ['nvidia-smi'] }, ['GPU', 'System', 'Processes']],
  [{ tools: ['psql'] }, ['System', 'Processes', 'Databases']],
  [{ llmServerCount: 1 }, ['System', 'Processes', 'LLM']],
  [{ tools: ['docker'] }, ['System', 'Processes', 'Containers']],
  [{ tools: ['docker'], listing: { containers: [] } }, ['System', 'Processes', 'GPU']],
])('starts the tabs of %j with %j', (content, expected) => {
  const tabs = orderMonitorTabs({ tools: [], llmServerCount: 0, listing: null, ...content });
  expect(tabs.slice(0, 3)).toEqual(expected);
});
