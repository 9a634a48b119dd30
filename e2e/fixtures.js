import { expect, test as baseTest } from '@playwright/test';
import { createDriver } from '../dev/createDriver';
import { createFlows } from '../dev/createFlows';

const LOCAL_URL = /^(data:|(blob:)?http:\/\/localhost[:/])/;

/** Gives each test a `driver`, and fails it on a logged error or a request that leaves localhost. */
export const test = baseTest.extend({
  async driver({ page, context }, runTest) {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on(
      'request',
      (request) => !LOCAL_URL.test(request.url()) && externalUrls.push(request.url()),
    );

    await runTest(createDriver(page));

    expect(errors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
  flows: ({ driver }, runTest) => runTest(createFlows(driver)),
});
