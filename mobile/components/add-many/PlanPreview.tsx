import {
  attempt,
  clashRefusal,
  planUnits,
  Refusal,
  type PlanRow,
  type PlanSite,
  type PropertyWithUnits,
} from '@landlord-tenant/domain';
import { memo, type ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { planFloors } from './planFloors';
import { PlanPicture } from './PlanPicture';

interface Props {
  property: PropertyWithUnits;
  site: PlanSite;
  rows: readonly PlanRow[];
}

/** The building as the rows would leave it, with whatever stands in the way of saving. */
export const PlanPreview = memo(function PlanPreview({
  property,
  site,
  rows,
}: Props): ReactElement {
  const planned = attempt(() => planUnits(site, rows));
  const refusal = planned instanceof Refusal ? planned : clashRefusal(planned);
  return (
    <>
      {refusal && (
        <AppText role="alert" variant="detail" tone="danger">
          {refusal.message}
        </AppText>
      )}
      {!(planned instanceof Refusal) && (
        <PlanPicture floors={planFloors(property, site, planned)} />
      )}
    </>
  );
});
