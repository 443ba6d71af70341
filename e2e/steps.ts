import type { Page } from '@playwright/test';
import { field, openApp, tap } from './fixtures';
import { choosePeriod } from './rent-steps';

/** From launch to the landlord's Unit detail. */
export async function openUnit(page: Page, label = 'Flat 2A') {
  await openApp(page);
  await tap(page, /^Lake View/);
  await tap(page, new RegExp(`^${label}`));
}

/** From a tenant's empty My unit to the code's preview, or its refusal. */
export async function enterCode(page: Page, code: string) {
  await openApp(page);
  await tap(page, 'Link unit');
  await field(page, 'Invite code').fill(code);
  await tap(page, 'Find unit');
}

export async function addFile(page: Page, name: string, buffer: Buffer, source = /^Choose a file/) {
  await tap(page, 'Add a photo or document');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, source);
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/png';
  await (await choosing).setFiles({ name, mimeType, buffer });
}

export async function generateInvoiceFor(page: Page, month: string) {
  await tap(page, 'New invoice');
  await choosePeriod(page, month);
}

/** Taps Share as PDF, and gives the page that the browser was asked to print. */
export async function printedPage(page: Page) {
  await tap(page, 'Share as PDF');
  const printed = await page.waitForFunction(() => window['printedHtml']);
  return printed.jsonValue() as Promise<string>;
}

/** Stands in for the print dialog, which a test cannot drive. Call it before opening the app. */
export function catchPrinting(page: Page) {
  return page.addInitScript(() => {
    window.print = () => (window.top['printedHtml'] = document.documentElement.outerHTML);
  });
}
