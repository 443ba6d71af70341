import type { Page } from '@playwright/test';
import { openApp, tap } from './fixtures';

export const JUNE = '1–30 Jun 2026';
export const JULY = '1–31 Jul 2026';

/** Opens the app, and waits until the server has let its socket in. */
export async function openListening(page: Page) {
  const frames: string[] = [];
  const admitted = new Promise<void>((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        frames.push(String(payload));
        if (String(payload).startsWith('40')) resolve();
      })
    );
  });
  await openApp(page);
  await admitted;
  return frames;
}

export async function startLog(page: Page) {
  await tap(page, 'Rent logs', 'tab');
  await tap(page, 'New log');
}

export async function choosePeriod(page: Page, month: string) {
  await tap(page, /^Period: /);
  await page.getByPlaceholder('Month or year').fill(month);
  await tap(page, new RegExp(`^${month}`), 'radio');
}

export const amountDue = (page: Page) => page.getByRole('group', { name: 'Amount due' });

export const logCard = (page: Page, days: string, status = '') =>
  page.getByRole('button', { name: new RegExp(`^${days} ${status}`) });

export const toast = (page: Page) => page.getByRole('status');

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();
