import path from 'node:path';
import { test } from '@playwright/test';
import { TOURS } from '../tours';
import { runTour } from '../tours/runTour';

const MAX_PAGE_COUNT = 5;

/** Scrolls the focused screen down by most of its height. Returns false if it cannot move. */
function scrollOnePage() {
  const element = [...document.querySelectorAll('#root div')].findLast(
    (candidate) =>
      candidate.scrollHeight > candidate.clientHeight &&
      getComputedStyle(candidate).overflowY === 'auto' &&
      !candidate.closest('[aria-hidden=true]'),
  );
  if (!element || document.querySelector('[role=dialog], dialog')) return false;
  const offsetBefore = element.scrollTop;
  element.scrollTop += element.clientHeight * 0.85;
  const hasMoved = element.scrollTop > offsetBefore;
  if (!hasMoved) element.scrollTop = 0;
  return hasMoved;
}

for (const tour of TOURS) {
  test(`captures ${tour.name}`, async ({ page, locale }, { project }) => {
    const outputDirectory = path.join(__dirname, 'output', project.name);

    async function captureState(stateName) {
      for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
        await page.screenshot({
          path: path.join(outputDirectory, `${tour.name}-${stateName}-${pageNumber}.png`),
        });
        if (!(await page.evaluate(scrollOnePage))) return;
      }
    }

    await runTour(tour, { page, locale, onState: captureState, ...project.metadata });
  });
}
