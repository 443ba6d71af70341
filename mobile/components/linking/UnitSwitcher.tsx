import { formatDay, unitWithProperty, type TenancyDetail } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '../common/Chip';
import { ChoiceSheet } from '../common/ChoiceSheet';

interface Props {
  tenancies: TenancyDetail[];
  shown: TenancyDetail;
  onChange: (tenancyId: string) => void;
}

export function UnitSwitcher({ tenancies, shown, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <ChipRow label="Your units">
      <Chip
        dropdown
        icon="swap-horizontal"
        label={`Switch unit (${tenancies.length})`}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        title="Your units"
        visible={open}
        onClose={() => setOpen(false)}
        value={shown.id}
        onChange={onChange}
        options={tenancies.map((tenancy) => ({
          value: tenancy.id,
          label: unitWithProperty(tenancy),
          detail: tenancy.ended_at
            ? `Ended ${formatDay(tenancy.ended_at)}`
            : `Since ${formatDay(tenancy.start_date)}`,
        }))}
      />
    </ChipRow>
  );
}
