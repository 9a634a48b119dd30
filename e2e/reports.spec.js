import { expect } from '@playwright/test';
import { test } from './fixtures';
import { readPdfPages } from './readPdfPages';

const HTML_NAME = `<b>Å/"ö" & 'x'</b>`;

test('check 12: in airplane mode the PDF is built and the share sheet opens', async ({
  driver,
  page,
  context,
}) => {
  await driver.openApp('demo');
  await context.setOffline(true);

  await driver.tapButton('Norrgärdet');
  await driver.tapButton('Share PDF');
  await driver.tapButton(/^Share$/);

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    /Soil-report-Norrgärdet-\d{4}-\d\d-\d\d\.pdf/,
  );
  const pdf = await driver.printToPdf((await driver.downloadSharedFile()).text);
  const pages = await readPdfPages(pdf);
  const photoPages = pages.filter(({ imageCount }) => imageCount > 0);

  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  expect(pages[0]).toMatchObject({ widthPt: 595, heightPt: 842 });
  expect(pages[0].text).toContain('Norrgärdet 24.5 ha · Höstvete · Clay · Ekbacken');
  expect(pages[0].text).toContain('Problem signs 9/20 Watch 7/20 Watch Better');
  expect(pages[0].text).toContain('What the test showed');
  expect(photoPages).toHaveLength(6);
  expect(photoPages[0].text).toContain('58.43720, 15.52140');
  expect(photoPages[0].text).toContain('25 cm 15 cm 450 ml 7200 s (2:00:00) 17 mm 4.2 Low');
  expect(pages.at(-1).text).toContain('Key to the scales');
  expect(pages.map(({ text }) => text).join()).toContain('Spola utloppet vid ån');
  expect(new Set(pdf.toString('latin1').match(/(?<=\/FontName \/\w{6}\+)[A-Za-z]+/g))).toEqual(
    new Set(['Manrope', 'JetBrainsMono']),
  );
});

test('a name with HTML characters is literal text in the subject and the PDF', async ({
  driver,
  flows,
  page,
}) => {
  await driver.openApp();
  await flows.openSubtest('general', HTML_NAME);
  await flows.answerGeneralQuestions('??????????');
  await driver.tapButton('Save');

  await driver.tapButton('Share PDF');
  await driver.tapButton('Send by e-mail');

  await expect(driver.findText(`Subject: Soil report – ${HTML_NAME}`)).toBeVisible();
  const { fileName, text: html } = await driver.downloadSharedFile();
  const [firstPage] = await readPdfPages(await driver.printToPdf(html));
  expect(fileName).toMatch(/^Soil-report-b-Å-ö-x-b-\d{4}-\d\d-\d\d\.html$/);
  expect(firstPage.text).toContain(HTML_NAME);
  expect(firstPage.text).toContain('0/20 Good 10 unknown');
});

test('without a mail app, Send by e-mail opens the share sheet', async ({ driver, page }) => {
  await driver.openApp('demo&mail=unavailable');
  await driver.tapButton('Hemskiftet');
  await driver.tapButton('Share PDF');

  await driver.tapButton('Send by e-mail');

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    'Soil report – Hemskiftet',
  );
});

test('the printed farm report lists one farm, worst first', async ({ driver }) => {
  await driver.openApp('demo');
  await driver.tapButton('Farm report');
  await driver.tapRadio('Ekbacken');

  await driver.tapButton(/^Share$/);

  const pdf = await driver.printToPdf((await driver.downloadSharedFile()).text);
  const [{ text }] = await readPdfPages(pdf);
  expect(text).toMatch(/Åkanten.*Storängen.*Norrgärdet.*Sandbacken.*Hemskiftet.*Kvarnängen/);
  expect(text).not.toContain('Mossen');
});
