import { renderApp } from './renderApp';

/** Opens Field detail for the field Norrgärdet. The other options are service overrides. */
export async function openField({ field, sessions, actions, ...overrides } = {}) {
  const app = await renderApp({
    fields: [{ field: { name: 'Norrgärdet', ...field }, sessions, actions }],
    ...overrides,
  });
  await app.user.pressButton('Norrgärdet');
  return app;
}

/** Opens Session result for `session`, which is dated 9 Oct 2026 and has the id 'session'. */
export async function openSession(session, { sessions = [], ...options } = {}) {
  const app = await openField({
    sessions: [{ id: 'session', date: '2026-10-09', ...session }, ...sessions],
    ...options,
  });
  await app.user.pressButton('9 Oct 2026');
  return app;
}

/** Opens the first step of `subtest` in a session that has nothing entered. */
export async function openNewSubtest(subtest, { sessions = [], ...overrides } = {}) {
  const newSession = { id: 'session', date: '2026-10-09', selectedSubtests: [subtest] };
  const app = await renderApp({
    fields: [{ field: { name: 'Norrgärdet' }, sessions: [newSession, ...sessions] }],
    ...overrides,
  });
  await app.user.pressButton(/Continue test/);
  await app.user.pressButton('Start');
  return app;
}
