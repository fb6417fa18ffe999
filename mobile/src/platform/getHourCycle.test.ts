import { getCalendars } from 'expo-localization';

import { getHourCycle } from './getHourCycle';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  [true, 24],
  [false, 12],
])('maps uses24hourClock=%s to %d', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  expect(getHourCycle()).toBe(expected);
});
