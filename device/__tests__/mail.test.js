import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { mail } from '../mail';

jest.mock('expo-mail-composer', () => ({
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
  isAvailableAsync: jest.fn(),
}));

const DRAFT = { subject: 'Soil report – <b>Å & ö</b>', attachmentUri: 'file:///cache/report.pdf' };

test.each([true, false])('reports the availability %s', async (isAvailable) => {
  isAvailableAsync.mockResolvedValue(isAvailable);

  expect(await mail.isAvailable()).toBe(isAvailable);
});

test('opens a draft with the literal subject and the attachment', async () => {
  await mail.openDraft(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({
    subject: 'Soil report – <b>Å & ö</b>',
    attachments: ['file:///cache/report.pdf'],
  });
});

test('does not pass on the status "sent"', async () => {
  expect(await mail.openDraft(DRAFT)).toBeUndefined();
});
