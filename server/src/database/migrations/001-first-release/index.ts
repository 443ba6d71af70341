import type { Migration } from 'kysely';
import { createAccountTables } from './accounts';
import { createFileTables } from './files';
import { createNotificationTables } from './notifications';
import { createRentTables } from './rent';
import { createStructureTables } from './structure';

export const firstRelease: Migration = {
  async up({ schema }) {
    await createAccountTables(schema);
    await createStructureTables(schema);
    await createRentTables(schema);
    await createFileTables(schema);
    await createNotificationTables(schema);
  },
};
