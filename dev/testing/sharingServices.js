import { Buffer } from 'buffer';

const encodeBase64 = (text) => Buffer.from(text).toString('base64');

export function createTestSharingServices() {
  return {
    assets: { readBase64: async () => encodeBase64('font') },
    mail: { isAvailable: jest.fn(async () => true), openDraft: jest.fn(async () => {}) },
    printer: {
      needsCssMargins: true,
      // The file holds the HTML in place of a PDF.
      printToPdf: jest.fn(async (html) => `data:text/html;base64,${encodeBase64(html)}`),
    },
    sharing: { shareFile: jest.fn(async () => {}) },
  };
}
