import {
  formatFigure,
  formatMoney,
  formatMoneyBriefly,
  type ChargeLine,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

interface Props {
  /** Null while it can't be worked out. */
  charge: { total: string; currency: string; lines: ChargeLine[] } | null;
}

export function AmountDue({ charge }: Props): ReactElement {
  const isWorkedOut = charge && (charge.lines.length > 1 || charge.lines[0]?.qty !== '1');
  return (
    <View role="group" aria-label="Amount due" className="rounded-xl bg-link-tint px-4 py-3">
      <AppText variant="detail" tone="muted">
        Amount due
      </AppText>
      <AppText variant="figure" tone="link">
        {charge ? formatMoney(charge.total, charge.currency) : '–'}
      </AppText>
      {isWorkedOut &&
        charge.lines.map(({ label, qty, rate }) => (
          <AppText key={label} variant="detail" tone="muted">
            {`${label}: ${qty === '1' ? '' : `${formatFigure(qty)} × `}${formatMoneyBriefly(rate, charge.currency)}`}
          </AppText>
        ))}
    </View>
  );
}
