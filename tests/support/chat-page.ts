import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import type { TestServer } from './server';

export const PATIENT = { timeout: 30_000 };

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** The words of the open conversation's bubbles, oldest first. */
export async function bubblesOf(page: Page): Promise<string[]> {
  return (await button(page, /^\w+: /).allInnerTexts()).reverse();
}

export async function write(page: Page, text: string) {
  const box = page.getByRole('textbox', { name: 'Message' });
  await box.fill(text);
  await button(page, 'Send').click();
  await expect.poll(() => box.inputValue(), PATIENT).toBe('');
}

export async function chooseFromMenu(page: Page, option: string) {
  await button(page, 'Chat options').click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

export async function untilConnected(server: TestServer, user: { id: string }, devices = 1) {
  const sockets = () => server.context.realtime.io.in(`user:${user.id}`).fetchSockets();
  await expect.poll(async () => (await sockets()).length, PATIENT).toBe(devices);
}
