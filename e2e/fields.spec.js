import { expect } from '@playwright/test';
import { test } from './fixtures';

test('check 1: a fresh install shows "No fields yet" and Add field', async ({ driver }) => {
  await driver.openApp();

  await expect(driver.findText('No fields yet')).toBeVisible();
  await expect(driver.findControl('button', 'Add field')).toBeVisible();
});

test('check 2: an empty name disables Save with "Name required"', async ({ driver }) => {
  await driver.openApp();

  await driver.tapButton('Add field');

  await expect(driver.findControl('button', 'Save')).toBeDisabled();
  await expect(driver.findText('Name required')).toBeVisible();
});
