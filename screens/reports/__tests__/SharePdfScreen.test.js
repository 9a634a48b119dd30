import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp, waitUntilSettled } from '../../../dev/testing/renderApp';
import { extractText } from '../../../dev/testing/reportFixtures';

const buildSession = (year) => ({ date: `${year}-10-09`, general: '1100211100' });

const TESTED_FIELD = {
  field: { name: 'Åkanten' },
  sessions: [2023, 2024, 2025, 2026].map(buildSession),
  actions: [{ customText: 'Spola utloppet', doneDate: '2026-08-12' }],
};

const FIELD_WITH_31_SESSIONS = {
  ...TESTED_FIELD,
  sessions: Array.from({ length: 31 }, (_, index) => buildSession(1996 + index)),
};

async function openSharePdf(description = TESTED_FIELD, overrides = {}) {
  const app = await renderApp({ fields: [description], ...overrides });
  await app.user.pressButton(/Å/);
  await app.user.pressButton(/Share PDF/);
  return app;
}

function getPrintedText({ printer }) {
  return extractText(printer.printToPdf.mock.lastCall[0]);
}

function delayNextPrint({ printer }, delayMs) {
  const printToPdf = printer.printToPdf.getMockImplementation();
  printer.printToPdf.mockImplementationOnce(async (html) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return printToPdf(html);
  });
}

test('shares every session and the action list by default', async () => {
  const { user, services } = await openSharePdf();

  await user.pressButton('Share');

  expect(getPrintedText(services)).toMatch(/9 Oct 2026.*9 Oct 2023.*Action list.*Spola utloppet/);
  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/cache\/temporary\/.*\/Soil-report-Åkanten-2027-05-15\.pdf$/),
    mimeType: 'application/pdf',
    title: 'Soil report – Åkanten',
  });
});

test('puts a name with HTML characters literally in the subject and safely in the file name', async () => {
  const { user, services } = await openSharePdf({
    ...TESTED_FIELD,
    field: { name: `<b>Å/"ö" & 'x'</b>` },
  });

  await user.pressButton('Send by e-mail');

  expect(services.mail.openDraft).toHaveBeenCalledWith({
    subject: `Soil report – <b>Å/"ö" & 'x'</b>`,
    attachmentUri: expect.stringMatching(/\/Soil-report-b-Å-ö-x-b-2027-05-15\.pdf$/),
  });
});

test('translates the subject', async () => {
  const { user, services } = await renderApp({
    fields: [TESTED_FIELD],
    getDeviceLanguageCode: () => 'sv',
  });
  await user.pressButton(/Åkanten/);
  await user.pressButton(/Dela PDF/);

  await user.pressButton('Mejla');

  expect(services.mail.openDraft.mock.lastCall[0].subject).toBe('Markrapport – Åkanten');
});

test('opens the share sheet when there is no mail app', async () => {
  const { user, services } = await openSharePdf();
  services.mail.isAvailable.mockResolvedValue(false);

  await user.pressButton('Send by e-mail');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  expect(services.mail.openDraft).not.toHaveBeenCalled();
});

test('shares the same report twice', async () => {
  const { user, services } = await openSharePdf();

  await user.pressButton('Share');
  await user.pressButton('Share');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
});

test('reports a session with the preceding one when opened from its result', async () => {
  const { user, services } = await renderApp({ fields: [TESTED_FIELD] });
  await user.pressButton(/Åkanten/);
  await user.pressButton(/^9 Oct 2025/);
  await user.pressButton('Share PDF');

  await user.pressButton('Share');

  const text = getPrintedText(services);
  expect(new Set(text.match(/9 Oct \d+/g))).toEqual(new Set(['9 Oct 2025', '9 Oct 2024']));
  expect(text).toContain('The field has 1 later test that is not in this report.');
});

test('mentions no action item when the action list is unticked', async () => {
  const { user, services } = await openSharePdf();

  await user.pressCheckbox(/Include the action list/);
  await user.pressButton('Share');

  expect(getPrintedText(services)).not.toContain('Spola utloppet');
});

test('disables sharing while nothing is chosen', async () => {
  const { user } = await openSharePdf({ ...TESTED_FIELD, actions: [] });

  await user.pressButton('Clear');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByText('Choose what to include')).toBeOnTheScreen();
});

test('has nothing to report for a field without results or actions', async () => {
  await openSharePdf({ field: { name: 'Åkanten' }, sessions: [{ date: '2026-10-09' }] });

  expect(screen.getByRole('heading', { name: 'Nothing to report yet' })).toBeOnTheScreen();
});

test('preselects the newest 30 sessions and shows the limit', async () => {
  await openSharePdf(FIELD_WITH_31_SESSIONS);

  expect(screen.getByText('30 of 31 chosen. A report holds up to 30 tests.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /9 Oct 2026/ })).toBeChecked();
});

test('disables the 31st session', async () => {
  await openSharePdf(FIELD_WITH_31_SESSIONS);

  fireEvent.scroll(screen.getByText(/30 of 31 chosen/), {
    nativeEvent: { contentOffset: { x: 0, y: 1800 } },
  });
  await waitUntilSettled();

  expect(screen.getByRole('checkbox', { name: /9 Oct 1996/ })).toBeDisabled();
});

test('opens the mail draft on Try again after printing failed', async () => {
  const { user, services } = await openSharePdf(TESTED_FIELD, { logError: jest.fn() });
  services.printer.printToPdf.mockRejectedValueOnce(new Error('No space left on device'));
  await user.pressButton('Send by e-mail');
  expect(screen.getByText(/The file could not be created/)).toBeOnTheScreen();

  await user.pressButton('Try again');

  expect(services.mail.openDraft).toHaveBeenCalledTimes(1);
});

test('says so when the share sheet fails', async () => {
  const { user, services } = await openSharePdf(TESTED_FIELD, { logError: jest.fn() });
  services.sharing.shareFile.mockRejectedValueOnce(new Error('Another share request is pending'));

  await user.pressButton('Share');

  expect(screen.getByText(/The other app could not take the file/)).toBeOnTheScreen();
});

test('times out a slow print and does not share its late result', async () => {
  const { user, services } = await openSharePdf(TESTED_FIELD, { logError: jest.fn() });
  delayNextPrint(services, 100_000);

  await user.pressButton('Share');
  await advanceTime(100_000);

  expect(screen.getByText(/The phone took too long/)).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test.each([
  ['Cancel', (user) => user.pressButton('Cancel')],
  ['Android Back', (user) => user.pressAndroidBack()],
])('shares nothing after %s during printing', async (_, interruptJob) => {
  const { user, services } = await openSharePdf();
  delayNextPrint(services, 10_000);
  await user.pressButton('Share');
  expect(screen.getByRole('progressbar', { name: 'Creating the report' })).toBeOnTheScreen();

  await interruptJob(user);
  await advanceTime(10_000);

  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
