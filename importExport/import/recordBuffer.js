import { SECTIONS } from '../format';

const MAX_PAGE_LENGTH = 1_000_000;

/**
 * Collects a file's records and writes them to `directory` a page at a time, so that memory stays
 * constant until the whole file is known to be within the limits.
 */
export function createRecordBuffer(files, directory) {
  const storedPages = [];
  let pageText = '';

  async function storePage() {
    const path = `${directory}/page-${storedPages.length}`;
    const bytes = new TextEncoder().encode(pageText);
    const writer = await files.openWriter(path);
    await writer.writeBytes(bytes).finally(writer.close);
    storedPages.push({ path, byteCount: bytes.length });
    pageText = '';
  }

  async function readPage({ path, byteCount }) {
    const reader = await files.openReader(path);
    return new TextDecoder().decode(await reader.readBytes(byteCount).finally(reader.close));
  }

  return {
    /** @param {{ section: string, record: unknown }[]} entries */
    async addEntries(entries) {
      if (entries.length > 0) pageText += `${JSON.stringify(entries)}\n`;
      if (pageText.length > MAX_PAGE_LENGTH) await storePage();
    },

    /** Returns an object with the array of records for each of `SECTIONS`. */
    async readSections(reportProgress) {
      const sections = Object.fromEntries(SECTIONS.map((section) => [section, []]));
      function addPage(text) {
        const lines = text.split('\n').slice(0, -1);
        for (const { section, record } of lines.flatMap((line) => JSON.parse(line))) {
          sections[section].push(record);
        }
      }

      for (const [index, page] of storedPages.entries()) {
        addPage(await readPage(page));
        await reportProgress((index + 1) / storedPages.length);
      }
      addPage(pageText);
      return sections;
    },
  };
}
