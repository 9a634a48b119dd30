import { expect } from '@playwright/test';
import { test } from './fixtures';

const TWO_LINES = 'Pit wall with 2 lines: 25 cm, 40 cm';

test('check 3: a total of 12 out of 20 gives the verdict Problem', async ({ driver, flows }) => {
  await driver.openApp();
  await flows.openSubtest('general');

  await flows.answerGeneralQuestions('2222211000');
  await driver.tapButton('Save');

  await expect(driver.findControl('button', 'Compare')).toBeVisible();
  await expect(driver.findText('12/20')).toBeVisible();
  await expect(driver.findText('Problem')).toBeVisible();
});

for (const { seconds, rate, rateClass } of [
  { seconds: '600', rate: '84.9', rateClass: 'High' },
  { seconds: '6000', rate: '8.5', rateClass: 'Moderate' },
]) {
  test(`check 4: 30 cm, 1,000 ml and ${seconds} s give ${rate} mm/h, ${rateClass}`, async ({
    driver,
    flows,
  }) => {
    await driver.openApp();
    await flows.openSubtest('infiltration');

    await driver.fillInput('Ring inner diameter', '30');
    await driver.fillInput('Water volume', '1,000');
    await driver.tapButton('Type the time');
    await driver.fillInput('Seconds', seconds);

    await expect(driver.findText(`${rate} mm/h`)).toBeVisible();
    await expect(driver.findText(rateClass)).toBeVisible();
  });
}

test('check 5: lines drawn at 25 and 40 cm are labelled on the result', async ({
  driver,
  flows,
}) => {
  await driver.openApp();
  await flows.openSubtest('structure');

  await driver.tapButton('Take photo');
  await flows.drawTwoLines();
  await flows.describeLayers(['10100', '22210', '11110']);
  await driver.tapButton('Save');

  await expect(driver.findControl('button', 'Compare')).toBeVisible();
  const photo = driver.findControl('img', TWO_LINES);
  await expect(photo.getByTestId('boundaryLine')).toHaveCount(2);
  await expect(photo.getByText(/^\d+ cm$/)).toHaveText(['25 cm', '40 cm']);
  await expect(photo.locator('img')).toHaveJSProperty('naturalHeight', 2000);
});

test('two taps on the photo make a line', async ({ driver, flows }) => {
  await driver.openApp();
  await flows.openSubtest('structure');
  await driver.tapButton('Take photo');
  const canvas = driver.findControl('img', 'Drawing area');

  await canvas.tap({ position: { x: 90, y: 200 } });
  await canvas.tap({ position: { x: 300, y: 210 } });

  await expect(driver.page.getByTestId('boundaryLine')).toHaveCount(1);
});

test('a line stays on the same soil when the window is resized', async ({
  driver,
  flows,
  page,
}) => {
  await driver.openApp();
  await flows.openSubtest('structure');
  await driver.tapButton('Take photo');
  await flows.drawLine({ y: 0.43, lineNumber: 1, depth: '25' });

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(async () => {
    const canvas = await driver.findControl('img', 'Drawing area').boundingBox();
    const line = await page.getByTestId('boundaryLine').boundingBox();
    expect(canvas.width).toBeGreaterThan(600);
    expect((line.y + line.height / 2 - canvas.y) / canvas.height).toBeCloseTo(0.43, 2);
  }).toPass({ timeout: 20_000 });
});

test('a double tap answers one question', async ({ driver, flows, page }) => {
  await driver.openApp();
  await flows.openSubtest('general');

  await driver.findControl('radio', 'Often').dblclick();

  await expect(driver.findText('Question 2 of 10')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a running timer shows on the Fields list after a reload', async ({ driver, flows, page }) => {
  await driver.openApp();
  await flows.openSubtest('infiltration');
  await driver.tapButton('Start timer');
  await expect(page.getByRole('timer')).not.toHaveText('00:00');

  await page.reload();

  await expect(driver.findControl('button', 'Continue test')).toContainText(
    /timer running \d\d:\d\d/,
  );
});

test('a whole session takes at most 45 taps and survives a reload', async ({
  driver,
  flows,
  page,
}) => {
  await driver.openApp();
  await flows.addField('North field');
  await page.evaluate(() => {
    window.tapCount = 0;
    const countTap = () => (window.tapCount += 1);
    document.addEventListener('click', countTap, true);
    // `fillInput` focuses an input without the tap that a user needs.
    document.addEventListener('input', countTap, true);
  });

  await driver.tapButton('North field');
  await flows.startSession();
  await driver.tapButton('Start');
  await flows.answerGeneralQuestions('1100211100');
  await driver.tapButton('Save');
  await driver.tapButton('Start');
  await driver.tapButton('Take photo');
  await flows.drawTwoLines();
  await flows.describeLayers(['10100', '22210', '11110']);
  await driver.tapButton('Save');
  await driver.tapButton('Start');
  await driver.tapButton('Start timer');
  await expect(page.getByRole('timer')).not.toHaveText('00:00');
  await driver.tapButton('Stop');
  await driver.tapButton('Save');
  await driver.findControl('button', 'Compare').waitFor();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(45);

  await page.reload();
  await driver.tapButton('North field');
  await driver.tapButton(/7\/20/);
  await expect(driver.findControl('img', TWO_LINES).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1500,
  );
  await expect(driver.findText('4/5')).toBeVisible();
});
