import { sql, type Migration } from 'kysely';

/** Nearly every log is confirmed, so an index of all of them by status cost each write for nothing. */
export const unconfirmedLogs: Migration = {
  async up({ schema }) {
    await schema
      .createIndex('rent_logs_unconfirmed')
      .on('rent_logs')
      .columns(['owner_id', 'status', 'period_end', 'created_at', 'id'])
      .where(sql.ref('status'), '!=', 'confirmed')
      .execute();
    await schema.dropIndex('rent_logs_by_owner_id_status_period_end_created_at_id').execute();
  },
};
