import { expect } from '@playwright/test';
import { test } from './fixtures';

test('check 8: two catalogue measures with one ticked show as 1 open and 1 done', async ({
  driver,
  flows,
  page,
}) => {
  await driver.openApp();
  await flows.addField('Field A');
  await driver.tapButton('Field A');
  await driver.tapButton('Action list');

  await driver.tapButton('Add from examples');
  await driver.tapElement(page.getByRole('checkbox').nth(0));
  await driver.tapElement(page.getByRole('checkbox').nth(1));
  await driver.tapButton('Add 2 measures');
  await driver.findControl('heading', 'Action list').waitFor();
  await driver.tapElement(page.getByRole('checkbox').first());
  await driver.tapButton('Back');

  await expect(driver.findText('1 open · 1 done')).toBeVisible();
});
