import { buildMotTest } from '../../../../test/builders';
import { buildTimeline } from './buildTimeline';

const BLANK_RECORD = { garage: '', notes: '', workItems: [] };
const SOURCE = {
  records: [
    { ...BLANK_RECORD, id: 'fill', category: 'fuel', date: '2026-10-02', garage: 'Oxford Road' },
    { ...BLANK_RECORD, id: 'repair', category: 'repair', date: '2026-09-20', workItems: ['brakePads'] },
  ],
  motTests: [
    buildMotTest({
      id: 'new-mot',
      date: '2026-09-28',
      defects: [{ severity: 'advisory', text: 'Brake pipe' }],
    }),
    buildMotTest({ id: 'old-mot', date: '2025-09-28' }),
  ],
  filter: {},
};

function listKeys(overrides, type) {
  const items = buildTimeline({ ...SOURCE, ...overrides });
  return items.filter((item) => type === undefined || item.type === type).map(({ key }) => key);
}

it('merges records and MOT tests under month headings, newest first', () => {
  expect(listKeys({})).toEqual([
    'October 2026',
    'fill',
    'September 2026',
    'new-mot',
    'repair',
    'September 2025',
    'old-mot',
  ]);
});

it('omits an MOT test that is older than the loaded pages', () => {
  expect(listKeys({ oldestLoadedDate: '2026-09-20' }, 'entry')).toEqual(['fill', 'new-mot', 'repair']);
});

it.each([
  [{ category: 'mot' }, ['new-mot', 'old-mot']],
  [{ search: 'BRAKE' }, ['new-mot', 'repair']],
  [{ search: 'fuel oxford' }, ['fill']],
  [{ search: 'brake', category: 'fuel' }, []],
])('filters by %j', (filter, expectedKeys) => {
  expect(listKeys({ filter }, 'entry')).toEqual(expectedKeys);
});
