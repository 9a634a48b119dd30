import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { TOURS } from '../dev/tours';
import { runTour } from '../dev/tours/runTour';

async function findSevereViolations(page) {
  const { violations } = await new AxeBuilder({ page }).include('#root').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const tour of TOURS) {
  test(`axe finds nothing serious on the ${tour.name} screens`, async ({ page, locale }) => {
    await runTour(tour, {
      page,
      locale,
      onState: async (stateName) =>
        expect.soft(await findSevereViolations(page), stateName).toEqual([]),
    });
  });
}
