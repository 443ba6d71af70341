import type { Page } from '@playwright/test';
import { seedProperty } from '../../mobile/test/support/seed';
import { expect, openApp, tap, type Person } from '../fixtures';

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** A unit's row or tile, whose name starts with its label. */
export const unitButton = (page: Page, label: string, role: 'button' | 'checkbox' = 'button') =>
  page.getByRole(role, { name: new RegExp(`^${label}( ·|,)`) });

export const dateField = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();

export async function openProperty(page: Page, name = 'Lake View') {
  await openApp(page);
  await tap(page, new RegExp(`^${name}`));
  await expect(page.getByRole('button', { name: 'Add many' })).toBeVisible();
}

export async function seedAndOpen(landlord: Person, units = []) {
  const seeded = await seedProperty(landlord, units);
  await openProperty(landlord.page);
  return seeded;
}

/** Recycled rows are in no order on the page, so this reads them by where they are drawn. */
export function floorsFromTop(page: Page) {
  return page
    .getByRole('button', { name: /^Actions for / })
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((button) => button.ariaLabel.replace('Actions for ', ''))
    );
}

/** What the server holds, as "floor: label" in list order. */
export async function storedPlaces({ api }: Person, { id }) {
  const { units } = await api.get(`/properties/${id}`);
  return units.map((unit) => `${unit.floor_label}: ${unit.label}`);
}

/** Counts each tap and each field typed in, and the requests that change something. */
export async function countEffort(page: Page) {
  const writes: string[] = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET') writes.push(new URL(request.url()).pathname);
  });
  await page.evaluate(() => {
    const typedIn = new Set();
    let taps = 0;
    addEventListener('pointerdown', () => taps++, true);
    addEventListener('input', ({ target }) => typedIn.add(target), true);
    window.countActions = () => taps + typedIn.size;
  });
  return { writes, actions: () => page.evaluate(() => window.countActions()) };
}

export const on = (floor_label: string, labels: string[], more = {}) =>
  labels.map((label) => ({ label, floor_label, ...more }));
