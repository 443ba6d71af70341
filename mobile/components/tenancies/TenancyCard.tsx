import type { Tenancy } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';
import { StatusPill } from '../common/StatusPill';
import { InviteButton } from '../linking/InviteButton';
import { EndTenancySheet } from './EndTenancySheet';
import { TenantLine } from './TenantLine';

/** A unit's active tenancy, with what the landlord can do about it. */
export function TenancyCard({
  propertyId,
  tenancy,
}: {
  propertyId: string;
  tenancy: Tenancy;
}): ReactElement {
  const [ending, setEnding] = useState(false);
  return (
    <Card flush className="px-4 py-1">
      <TenantLine tenancy={tenancy} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {tenancy.tenant_user_id ? (
          <StatusPill label="Linked" tone="link" />
        ) : (
          <InviteButton tenancy={tenancy} />
        )}
        <PillButton variant="dangerLink" label="End tenancy" onPress={() => setEnding(true)} />
      </View>
      {ending && (
        <EndTenancySheet
          propertyId={propertyId}
          tenancy={tenancy}
          onClose={() => setEnding(false)}
        />
      )}
    </Card>
  );
}
