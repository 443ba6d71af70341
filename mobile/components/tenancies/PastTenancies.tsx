import type { ReactElement } from 'react';
import { useTenancies } from '../../hooks/useTenancies';
import { Card } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { SectionHeading } from '../common/SectionHeading';
import { TenantLine } from './TenantLine';

export function PastTenancies({ unitId }: { unitId: string }): ReactElement {
  return (
    <>
      <SectionHeading title="Past tenancies" />
      <QueryView query={useTenancies({ unit_id: unitId, state: 'ended' })}>
        {(tenancies) => (
          <Card flush className="px-4 py-1">
            {tenancies.map((tenancy) => (
              <TenantLine key={tenancy.id} tenancy={tenancy} />
            ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}
