import { capitalize, describeRent, type Kin, type Unit } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { standingOf } from '../../utils/structure';
import { AppText } from '../common/AppText';
import { StatusPill } from '../common/StatusPill';
import { WithAside } from '../common/WithAside';

interface Props {
  unit: Unit;
  kin: Kin<Unit>;
  /** Where it is, such as its whole, when the list around it does not show that. */
  place?: string | null;
}

/** A unit's label, type, rent, status and tenant, to fill a row. */
export function UnitSummary({ unit, kin, place }: Props): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <WithAside top aside={<StatusPill {...standingOf(unit, kin)} />}>
        <AppText variant="strong">
          {unit.label}
          <AppText variant="detail" tone="muted">
            {` · ${capitalize(unit.type)}${place ? ` · ${place}` : ''}`}
          </AppText>
        </AppText>
      </WithAside>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="detail" tone="muted" className="shrink">
          {describeRent(unit)}
        </AppText>
        {unit.tenancy && (
          <AppText variant="detail" tone="muted" numberOfLines={1} className="shrink">
            {unit.tenancy.tenant_name}
          </AppText>
        )}
      </View>
    </View>
  );
}
