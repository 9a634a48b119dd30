import { createTestServices } from '../../dev/testing/testServices';
import { listSites, listSiteSessions } from '../sites';

const OAK = { lat: 58.4372, lng: 15.5214 };
const NEAR_OAK = { lat: 58.4374, lng: 15.5214 };
const GATE = { lat: 58.44, lng: 15.53 };

/** Each argument is the sessions of one field. */
async function listSeededSites(...fieldSessions) {
  const fields = fieldSessions.map((sessions, index) => ({
    field: { name: `Field ${index}` },
    sessions,
  }));
  const { database } = await createTestServices({ fields });
  return database.read(listSites);
}

test('merges sessions within 30 m at the position of the newest', async () => {
  const sites = await listSeededSites([
    { ...OAK, date: '2024-05-01', siteName: 'Oak' },
    { ...NEAR_OAK, date: '2026-05-01', id: 'newest' },
    { ...OAK, date: '2025-05-01', siteName: 'Oak' },
  ]);

  expect(sites).toMatchObject([
    { id: 'newest', lat: 58.4374, siteName: 'Oak', fieldName: 'Field 0' },
  ]);
});

test("lists all of a site's sessions, newest first, and no others", async () => {
  const sessions = [
    { ...OAK, date: '2023-05-01' },
    { ...NEAR_OAK, date: '2026-05-01', general: '0000000000' },
    { ...OAK, date: '2025-05-01' },
    { ...GATE, date: '2024-05-01' },
  ];
  const { database } = await createTestServices({
    fields: [{ field: { name: 'North' }, sessions }],
  });
  const [site] = await database.read(listSites);

  const siteSessions = await database.read((sql) => listSiteSessions(sql, site));

  expect(siteSessions.map(({ date }) => date)).toEqual(['2026-05-01', '2025-05-01', '2023-05-01']);
});

test('takes the latest verdict when the newest session has none', async () => {
  const sites = await listSeededSites([
    { ...OAK, date: '2025-05-01', general: '0000000000' },
    { ...OAK, date: '2024-05-01', general: '2222222222' },
    { ...OAK, date: '2026-05-01' },
  ]);

  expect(sites).toMatchObject([{ verdict: 'good' }]);
});

test.each([
  ['two names at one position', { ...OAK, siteName: 'Track' }],
  ['one name at two positions', { ...GATE, siteName: 'Oak' }],
])('keeps %s apart', async (_, session) => {
  const sites = await listSeededSites([
    { ...OAK, date: '2025-05-01', siteName: 'Oak' },
    { ...session, date: '2026-05-01' },
  ]);

  expect(sites).toHaveLength(2);
});

test('keeps two fields at one position apart', async () => {
  const session = { ...OAK, date: '2026-05-01' };

  expect(await listSeededSites([session], [session])).toHaveLength(2);
});

test('leaves out a session without a location', async () => {
  expect(await listSeededSites([{ date: '2026-05-01' }])).toEqual([]);
});
