import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import {
  createAccountOn,
  type Account,
  type AccountOptions,
} from '../mobile/test/support/accounts';
import { launchServer } from '../mobile/test/support/server-process';

export { expect };

export interface Person extends Account {
  page: Page;
}

interface Fixtures {
  /** A fresh landlord, signed in on `page`. Seed through `api`, then call `openApp(page)`. */
  landlord: Person;
  /** Another account, signed in on a phone of its own. */
  newPerson: (options?: AccountOptions) => Promise<Person>;
}

interface WorkerFixtures {
  server: { url: string; dataDir: string };
  serverUrl: string;
}

async function signIn(page: Page, serverUrl: string, options?: AccountOptions): Promise<Person> {
  const account = await createAccountOn(serverUrl, options);
  await page.goto('/health');
  await page.evaluate(
    ([token, profile]) => {
      localStorage.setItem('session-token', token);
      localStorage.setItem('profile', profile);
    },
    [account.token, JSON.stringify(account.profile)] as const
  );
  return { ...account, page };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  serverUrl: [({ server }, use) => use(server.url), { scope: 'worker' }],
  baseURL: ({ serverUrl }, use) => use(serverUrl),
  page: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(page);
    expect(crashes).toEqual([]);
  },
  landlord: async ({ page, serverUrl }, use) => use(await signIn(page, serverUrl)),
  newPerson: async ({ browser, serverUrl }, use) => {
    const phones: BrowserContext[] = [];
    await use(async (options) => {
      const phone = await browser.newContext();
      phones.push(phone);
      return signIn(await phone.newPage(), serverUrl, options);
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

export async function openApp(page: Page) {
  await page.goto('/app/');
  await page.getByRole('heading').first().waitFor();
}

export function tap(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button'
) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function field(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Runs axe in dark and light. With a name, leaves a picture of each in `test-results/screens/`. */
export async function expectAccessible(page: Page, name?: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // A pressed button or a sliding toast is briefly faint, so the check may need a second look.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`)
      );
      expect(found, `axe, ${colorScheme}`).toEqual([]);
    }).toPass({ timeout: 15_000 });
    if (name) await page.screenshot({ path: `test-results/screens/${name}-${colorScheme}.png` });
  }
}
