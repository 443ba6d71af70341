import { formatDay, type Day } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { confirm } from '../../utils/confirm';
import type { UnitInProperty } from '../properties/WithProperty';
import { RentChangeSheet } from '../terms/RentChangeSheet';
import { TermsCard } from '../terms/TermsCard';

/** A unit's terms over time, with the landlord's ways to change them. */
export function UnitTerms({ property, unit }: UnitInProperty): ReactElement {
  const writes = useUnitWrites(property.id);
  const [changing, setChanging] = useState(false);
  const withdraw = useAction({ send: (day: Day) => writes.withdraw(unit, day) });

  async function askToWithdraw(day: Day): Promise<void> {
    const sure = await confirm({
      title: 'Withdraw this change?',
      message: `The rent before ${formatDay(day)} will carry on.`,
      confirmLabel: 'Withdraw',
    });
    if (sure) await withdraw.run(day);
  }

  return (
    <>
      <TermsCard unit={unit} onChange={() => setChanging(true)} onWithdraw={askToWithdraw} />
      {changing && (
        <RentChangeSheet property={property} units={[unit]} onClose={() => setChanging(false)} />
      )}
    </>
  );
}
