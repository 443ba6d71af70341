import { seedLinkedUnit, storedLogs } from '../../mobile/test/support/seed';
import { expect, expectAccessible, openApp, tap, test } from '../fixtures';
import { JUNE, logCard, startLog } from '../rent-steps';

test('10. Offline queue', async ({ landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant', name: 'Mira Das' });
  const { page } = tenant;
  await seedLinkedUnit(landlord, tenant);
  await openApp(page);
  // Only the first tab has been opened, and that has to be enough.
  await page.waitForFunction(() =>
    Object.keys(localStorage).join().includes('"rent-logs","tenancy"')
  );

  await page.context().setOffline(true);
  await startLog(page);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await tap(page, 'Save log');
  await expect(logCard(page, JUNE, 'Waiting to send')).toBeVisible();
  await expectAccessible(page, 'rent-logs-offline');

  await test.step('the app restarts while offline', async () => {
    // A phone has the app's own files with it; a browser has to be let through to them.
    await page.route(
      (url) => !url.pathname.startsWith('/app/'),
      (route) => route.abort()
    );
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.context().setOffline(false);
    await openApp(page);
    await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
    await startLog(page);
    await expect(page.getByRole('button', { name: /^Period: July 2026/ })).toBeVisible();
    await tap(page, 'Back');
    await expect(logCard(page, JUNE, 'Waiting to send')).toBeVisible();
    expect(await storedLogs(landlord)).toEqual([]);
  });

  await test.step('the first reply is lost', async () => {
    let posts = 0;
    await page.route(
      () => true,
      async (route) => {
        if (route.request().method() !== 'POST' || (posts += 1) > 1) return route.continue();
        await route.fetch();
        await route.abort();
      }
    );
    await expect.poll(() => posts, { timeout: 60_000 }).toBe(2);
  });

  await expect(logCard(page, JUNE, 'Pending')).toBeVisible();
  await expect(logCard(page, JUNE)).toHaveCount(1);
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await storedLogs(landlord)).toHaveLength(1);
});
