import { expect } from '@playwright/test';
import { test } from './fixtures';

test('check 11: tabs, questions and measures switch to Swedish at once', async ({
  driver,
  flows,
  page,
}) => {
  await driver.openApp();
  await flows.openSubtest('general');
  await driver.tapButton('More options');
  await driver.tapButton('Finish later');
  await driver.tapTab('Measures');
  await driver.tapTab('Settings');

  await driver.tapRadio('Svenska');

  await expect(page.getByRole('tab')).toContainText([
    'Skiften',
    'Karta',
    'Åtgärder',
    'Inställningar',
  ]);
  await driver.tapTab('Åtgärder');
  await expect(driver.findControl('heading', 'Markpackning')).toBeVisible();
  await driver.tapTab('Skiften');
  await driver.tapButton('Fortsätt testet');
  await expect(
    driver.findText('Blir vatten stående på skiftet efter kraftigt regn?'),
  ).toBeVisible();
});
