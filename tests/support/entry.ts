import type { Locator, Page } from 'playwright-core';
import { PASSWORD } from './client';

// Pages further down the stack stay in the document, hidden.
export const field = (page: Page, label: string): Locator =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
export const poster = (page: Page, name: string): Locator => page.getByRole('link', { name, exact: true });

/** From Sign in to the first step of onboarding. */
export async function signUpOnScreen(page: Page, username: string): Promise<void> {
  await button(page, 'Create an account').click();
  await field(page, 'Username').fill(username);
  await field(page, 'Email').fill(`${username}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Year of birth').fill('2001');
  await page.getByRole('checkbox', { name: 'I am 13 or over' }).click();
  await button(page, 'Sign up').click();
}

export async function finishOnboarding(page: Page, theme = 'System'): Promise<void> {
  for (const name of ['Action', 'Comedy', 'Drama'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: theme }).click();
  await page.getByRole('radio', { name: theme, checked: true }).waitFor();
  await button(page, 'Start watching').click();
  await page.getByRole('tab', { name: 'Browse' }).waitFor();
}
