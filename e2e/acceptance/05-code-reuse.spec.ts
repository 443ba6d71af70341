import Database from 'better-sqlite3';
import path from 'node:path';
import { seedLetUnit, seedLink } from '../../mobile/test/support/seed';
import { expect, expectAccessible, field, tap, test } from '../fixtures';
import { enterCode } from '../steps';

test('5. Code reuse and expiry', async ({ landlord, newPerson, server }) => {
  const first = await seedLetUnit(landlord);
  const usedCode = await seedLink(landlord, await newPerson({ role: 'tenant' }), first.tenancy);
  const otherLandlord = await newPerson();
  const second = await seedLetUnit(otherLandlord);
  const { code: oldCode } = await otherLandlord.api.post('/invites', {
    tenancy_id: second.tenancy.id,
  });
  new Database(path.join(server.dataDir, 'records.sqlite'))
    .exec(
      `UPDATE invite_codes SET expires_at = '2020-01-01T00:00:00.000Z' WHERE code = '${oldCode}'`
    )
    .close();

  const { page } = await newPerson({ role: 'tenant' });
  await enterCode(page, usedCode);
  await expect(page.getByRole('alert')).toHaveText('Unit already linked');
  await expectAccessible(page, 'link-unit-refused');

  for (const [code, message] of [
    [oldCode, 'Code expired'],
    ['00000000', 'Code not found'],
  ]) {
    await field(page, 'Invite code').fill(code);
    await tap(page, 'Find unit');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(page.getByRole('button', { name: 'Confirm' })).toBeHidden();
  }
});
