import { expect } from '@playwright/test';
import { test } from './fixtures';

const DRAG_RIGHT = [0.2, 0.25, 0.3, 0.35, 0.4, 0.45].map((x) => ({ x, y: 0.2 }));

async function openNewSession({ driver, flows }, query) {
  await driver.openApp(query);
  await flows.addField('North field');
  await driver.tapButton('North field');
  await driver.tapButton('New test session');
}

async function startTestAndOpenMap(driver) {
  await driver.tapButton('Start test');
  await driver.findControl('heading', 'General questions').waitFor();
  await driver.openApp();
  await driver.tapTab('Map');
}

test('check 6: denied location offers a manual pin, and a session without one is not on the Map', async ({
  driver,
  flows,
}) => {
  await openNewSession({ driver, flows }, 'location=denied');
  await expect(driver.findText('Spadtag is not allowed to use your location.')).toBeVisible();
  await expect(driver.findControl('button', 'Place pin')).toBeVisible();

  await startTestAndOpenMap(driver);

  await expect(driver.findText('No pins yet')).toBeVisible();
});

test('check 7: the pin of a session with GPS leads to Session result', async ({
  driver,
  flows,
}) => {
  await openNewSession({ driver, flows });
  await expect(driver.findText('From GPS · ±4 m')).toBeVisible();
  await startTestAndOpenMap(driver);

  await driver.tapButton('North field, No verdict');
  await driver.tapButton(/^North field \d/);

  await expect(driver.findControl('button', 'Continue test')).toBeVisible();
  await expect(driver.findText('58.43630, 15.51970')).toBeVisible();
});

test('a pin placed by dragging the grey map appears on the Map', async ({
  page,
  driver,
  flows,
}) => {
  await openNewSession({ driver, flows }, 'location=denied&tiles=noKey');
  await driver.tapButton('Place pin');
  await driver.fillInput('Coordinates', '58,4372 15,5214');
  await driver.tapButton('Zoom out');

  await driver.dragOver(page.getByTestId('fallbackMap'), DRAG_RIGHT);
  await expect(page.getByRole('textbox')).toHaveValue(/^58\.43720, 15\.5(19|20)/);
  await driver.tapButton('Use this spot');
  await startTestAndOpenMap(driver);

  await expect(driver.findControl('button', 'North field, No verdict')).toBeVisible();
});

test('a tap on the picker moves the pin there', async ({ page, driver, flows }) => {
  await openNewSession({ driver, flows }, 'tiles=noKey');
  await driver.tapButton('Move pin');
  const map = page.getByTestId('fallbackMap');
  const { width, height } = await map.boundingBox();

  await map.tap({ position: { x: width / 2 + 100, y: height / 2 } });

  await expect(page.getByRole('textbox')).toHaveValue('58.43630, 15.52077');
});

test('the offline map pans, and Show all pins brings it back', async ({ page, driver }) => {
  await driver.openApp('demo&network=offline');
  await driver.tapTab('Map');
  await expect(driver.findText('Map unavailable offline')).toBeVisible();
  const getPinX = async () => (await driver.findControl('button', 'Storängen').boundingBox()).x;
  const fittedX = await getPinX();

  await driver.dragOver(page.getByTestId('fallbackMap').last(), DRAG_RIGHT);
  await expect.poll(getPinX).toBeGreaterThan(fittedX + 50);

  await driver.tapButton('Show all pins');
  await expect.poll(getPinX).toBeCloseTo(fittedX);
});

test('a pinch zooms the grey map', async ({ page, driver }) => {
  await driver.openApp('demo&tiles=noKey');
  await driver.tapTab('Map');
  await expect(driver.findControl('img', 'Scale: 200 m')).toBeVisible();
  const session = await page.context().newCDPSession(page);

  for (const [index, offset] of [30, 35, 40, 45, 50, 80, 110, 140, 170].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: 195 + x, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(driver.findControl('img', /^Scale: (50|100) m/)).toBeVisible();
});

test('a tap beside the pins closes the callout', async ({ page, driver }) => {
  await driver.openApp('demo');
  await driver.tapTab('Map');
  await driver.tapButton('Hemskiftet');
  await expect(driver.findText('420 m')).toBeVisible();

  await page.getByTestId('fallbackMap').tap({ position: { x: 20, y: 300 } });

  await expect(driver.findControl('button', 'Navigate')).toBeHidden();
});
