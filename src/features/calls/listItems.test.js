import { buildListItems } from './listItems';

const timeZone = 'America/Los_Angeles';
const createCall = (id, startedAt = '2020-03-12T18:00:00Z') => ({ id, startedAt });

it('groups calls by the day in the organisation’s time zone', () => {
  const endedCalls = [
    createCall('evening', '2020-03-13T05:00:00Z'),
    createCall('morning', '2020-03-12T16:00:00Z'),
    createCall('earlier', '2020-03-12T05:00:00Z'),
  ];

  const items = buildListItems({ liveCalls: [], endedCalls, timeZone });

  expect(items.map(({ id }) => id)).toEqual([
    '2020-03-12',
    'evening',
    'morning',
    '2020-03-11',
    'earlier',
  ]);
});

it('unpins a call that is already among the ended calls', () => {
  const calls = [createCall('call-1')];

  const items = buildListItems({ liveCalls: calls, endedCalls: calls, timeZone });

  expect(items.map(({ type }) => type)).toEqual(['heading', 'ended']);
});

it('makes the cards compact from three live calls on', () => {
  const liveCalls = ['first', 'second', 'third'].map((id) => createCall(id));

  const items = buildListItems({ liveCalls, endedCalls: [], timeZone });

  expect(items.map(({ isCompact }) => isCompact)).toEqual([true, true, true]);
});
