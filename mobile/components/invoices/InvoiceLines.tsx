import { formatFigure, formatMoney, type Invoice } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

type Props = Pick<Invoice, 'lines' | 'total' | 'currency'>;

const ROW = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function InvoiceLines({ lines, total, currency }: Props): ReactElement {
  return (
    <Card className="gap-3">
      <View role="list" aria-label="Line items" className="gap-3">
        {lines.map((line) => (
          <View key={line.label} role="listitem" className={ROW}>
            <View className="grow basis-36">
              <AppText variant="strong">{line.label}</AppText>
              <AppText variant="detail" tone="muted">
                {formatFigure(line.qty)} × {formatMoney(line.rate, currency)}
              </AppText>
            </View>
            <AppText>{formatMoney(line.total, currency)}</AppText>
          </View>
        ))}
      </View>
      <View
        role="group"
        aria-label="Total"
        className={`rounded-xl bg-link-tint px-3.5 py-3 ${ROW}`}>
        <AppText tone="muted">Total</AppText>
        <AppText variant="figure" tone="link" className="shrink">
          {formatMoney(total, currency)}
        </AppText>
      </View>
    </Card>
  );
}
