import { firstFreeDay, latestDay, type TenancyDetail } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { WithData } from '../../components/common/WithData';
import { WithUnit, type UnitInProperty } from '../../components/properties/WithProperty';
import { TenancyForm } from '../../components/tenancies/TenancyForm';
import { useReadVersion } from '../../hooks/useReadVersion';
import { useTenancy } from '../../hooks/useTenancies';
import { changeTenancy, createTenancy } from '../../services/tenancies';
import { changedFields } from '../../utils/changedFields';
import { today } from '../../utils/device';
import type { ScreenProps } from '../../utils/routes';
import { fullUnitName, kinIn } from '../../utils/structure';

export function TenantEditor({ route: { params } }: ScreenProps<'TenantEditor'>): ReactElement {
  if ('tenancyId' in params) return <StoredTenancy tenancyId={params.tenancyId} />;
  return (
    <WithUnit title="Assign tenant" {...params}>
      {(subject) => <NewTenancyForm {...subject} />}
    </WithUnit>
  );
}

function NewTenancyForm({ property, unit }: UnitInProperty): ReactElement {
  return (
    <TenancyForm
      title="Assign tenant"
      propertyId={property.id}
      caption={`${fullUnitName(property, unit)} · ${property.name}`}
      initial={{ start_date: latestDay(today(), firstFreeDay(unit, kinIn(property))) }}
      send={(fields, newId) => createTenancy({ ...fields, id: newId(), unit_id: unit.id })}
    />
  );
}

function StoredTenancy({ tenancyId }: { tenancyId: string }): ReactElement {
  return (
    <WithData title="Edit tenant" query={useTenancy(tenancyId)}>
      {(tenancy) => <EditTenancyForm tenancy={tenancy} />}
    </WithData>
  );
}

function EditTenancyForm({ tenancy }: { tenancy: TenancyDetail }): ReactElement {
  const [opened] = useState(tenancy);
  const withVersion = useReadVersion(tenancy.version);
  return (
    <TenancyForm
      title="Edit tenant"
      propertyId={tenancy.property_id}
      caption={`${tenancy.unit_name} · ${tenancy.property_name}`}
      initial={opened}
      tenancyId={tenancy.id}
      send={(fields) =>
        withVersion((version) =>
          changeTenancy(tenancy.id, { ...changedFields(opened, fields), version })
        )
      }
    />
  );
}
