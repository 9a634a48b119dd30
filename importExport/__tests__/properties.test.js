import { Buffer } from 'node:buffer';
import * as fc from 'fast-check';
import { farmArbitrary } from '../../dev/testing/farmArbitrary';
import { buildSampleText } from '../../dev/testing/sampleExport';
import { createTestServices } from '../../dev/testing/testServices';
import { exportText, importContent, readFarm } from '../../dev/testing/transferSteps';

const SEED = 20_261_009;
const FILE_ERROR_CODES = ['notSpadtag', 'incomplete', 'invalid', 'newerVersion'];

const STORED_FIELD = {
  field: { name: 'Mossen' },
  sessions: [{ date: '2020-05-01', layers: ['01201'] }],
};

// A minimal picture, so that most damage falls on the records.
const SAMPLE_BYTES = Buffer.from(buildSampleText((file) => (file.photos[0].base64 = '/9j/2Q==')));

const offsetArbitrary = fc.noBias(fc.nat(SAMPLE_BYTES.length - 1));

/** JPEG markers around any bytes, or null for a missing file. */
const pictureArbitrary = fc.option(
  fc.uint8Array().map((bytes) => Buffer.from([0xff, 0xd8, 0xff, ...bytes, 0xff, 0xd9])),
);

async function copyThroughFile(services) {
  const otherServices = await createTestServices();
  await importContent(otherServices, await exportText(services));
  return otherServices;
}

test('export then import reproduces any farm, with its picture bytes and missing photos', async () => {
  const property = fc.asyncProperty(
    farmArbitrary,
    fc.infiniteStream(pictureArbitrary),
    async (fields, pictures) => {
      const services = await createTestServices({ fields });
      const { fileStore } = services;
      for (const path of await fileStore.listPaths()) {
        const bytes = pictures.next().value;
        await (bytes ? fileStore.writeBytes(path, bytes) : fileStore.deletePath(path));
      }

      expect(await readFarm(await copyThroughFile(services))).toEqual(await readFarm(services));
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

test('a truncated file is refused as incomplete and leaves no file', async () => {
  const services = await createTestServices();
  const property = fc.asyncProperty(offsetArbitrary, async (length) => {
    const promise = importContent(services, SAMPLE_BYTES.subarray(0, length));

    await expect(promise).rejects.toThrow('incomplete');
    expect(await services.fileStore.listPaths()).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: 60, examples: [[SAMPLE_BYTES.length - 1]] });
});

test('a damaged file either imports valid data or changes nothing', async () => {
  const outcomes = new Set();
  const replacementArbitrary = fc.oneof(
    fc.uint8Array({ maxLength: 2 }),
    fc.constantFrom('0', '9', 'a', '-', '"', 'null').map((text) => Buffer.from(text)),
  );
  const damagedArbitrary = fc
    .tuple(offsetArbitrary, fc.constantFrom(0, 1, 1, 100), replacementArbitrary)
    .map(([offset, removedCount, replacement]) =>
      Buffer.concat([
        SAMPLE_BYTES.subarray(0, offset),
        replacement,
        SAMPLE_BYTES.subarray(offset + removedCount),
      ]),
    );

  const property = fc.asyncProperty(damagedArbitrary, async (content) => {
    const services = await createTestServices({ fields: [STORED_FIELD] });
    const readState = async () => [await readFarm(services), await services.fileStore.listPaths()];
    const stateBefore = await readState();

    const [{ status, reason }] = await Promise.allSettled([importContent(services, content)]);

    outcomes.add(status);
    if (status === 'rejected') {
      expect(FILE_ERROR_CODES).toContain(reason.code);
      expect(await readState()).toEqual(stateBefore);
    } else {
      expect(await readFarm(await copyThroughFile(services))).toEqual(await readFarm(services));
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 150 });
  expect([...outcomes].sort()).toEqual(['fulfilled', 'rejected']);
});
