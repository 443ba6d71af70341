import type { Day } from '@landlord-tenant/domain';
import { LogEditor } from '../screens/rent-logs/LogEditor';
import { RentLogDetail } from '../screens/rent-logs/RentLogDetail';
import { TenancyLogs } from '../screens/rent-logs/TenancyLogs';
import type { LogPurpose } from '../utils/logForm';
import type { AreaScreens } from '../utils/routes';

declare global {
  interface StackRoutes {
    RentLog: { logId: string };
    TenancyLogs: { tenancyId: string };
    LogEditor: {
      tenancyId: string;
      periodStart?: Day;
      /** Every purpose but a new log comes with the `logId` that it starts from. */
      purpose?: LogPurpose;
      logId?: string;
      /** A queued log that the server refused. */
      queuedId?: string;
    };
  }
}

export const rentScreens: AreaScreens = { LogEditor, RentLog: RentLogDetail, TenancyLogs };
