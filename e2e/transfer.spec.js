import { expect } from '@playwright/test';
import { pickFile } from '../dev/pickFile';
import { buildSampleText } from '../dev/testing/sampleExport';
import { test } from './fixtures';

/** Ends on the Fields list, with a structure test and an action on Field A. */
async function createFieldA(driver, flows) {
  await flows.openSubtest('structure', 'Field A');
  await driver.tapButton('Take photo');
  await flows.drawTwoLines();
  await flows.describeLayers(['00000', '22222', '11111']);
  await driver.tapButton('Save');
  await driver.findControl('button', 'Compare').waitFor();
  await driver.tapButton('Back');
  await driver.tapButton('Action list');
  await driver.tapButton('Add from examples');
  await driver.tapElement(driver.page.getByRole('checkbox').first());
  await driver.tapButton('Add 1 measure');
  await driver.findControl('heading', 'Action list').waitFor();
  await driver.openApp();
}

async function exportField(driver, name) {
  await driver.tapTab('Settings');
  await driver.tapButton('Export');
  await driver.tapButton('All fields');
  await driver.tapRadio(name);
  await driver.tapButton('Export');
  const { text } = await driver.downloadSharedFile();
  await driver.tapButton('Close');
  await driver.tapButton('I have saved it');
  return text;
}

async function deleteField(driver, name) {
  await driver.tapTab('Fields');
  await driver.tapButton(name);
  await driver.tapButton('Edit field');
  await driver.tapButton('Delete field');
  await driver.tapButton('Delete');
  await driver.findText('No fields yet').waitFor();
}

async function importFile(driver, content) {
  await pickFile(driver, 'Import a file', content);
  await driver.tapButton(/^Import$/);
  await driver.tapButton('Show fields');
}

test('check 9: an exported and deleted field returns with its session, photo and action', async ({
  driver,
  flows,
  page,
}) => {
  await driver.openApp();
  await createFieldA(driver, flows);
  const content = await exportField(driver, 'Field A');
  await deleteField(driver, 'Field A');

  await importFile(driver, content);

  await driver.tapButton('Field A');
  await expect(driver.findText('1 open · 0 done')).toBeVisible();
  await driver.tapButton(/^\d+ \w+ \d{4}/);
  const photo = page.getByRole('img').filter({ has: page.getByTestId('boundaryLine') });
  await expect(photo.getByText(/^\d+ cm$/)).toHaveText(['25 cm', '40 cm']);
  await expect(photo.locator('img')).toHaveJSProperty('naturalHeight', 2000);
});

test('check 10: a repeated import reports all records as skipped', async ({ driver, page }) => {
  await driver.openApp();
  await importFile(driver, buildSampleText());
  await driver.tapTab('Settings');

  await pickFile(driver, 'Import a file', buildSampleText());

  await expect(page.getByText('All records are skipped as duplicates.')).toBeVisible();
  await expect(page.getByTestId('skippedCount')).toContainText('1 field · 2 tests · 2 measures');
  await expect(page.getByTestId('newCount')).toHaveText(/New0$/);
});
