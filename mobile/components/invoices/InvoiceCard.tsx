import { formatDayRange, formatMoney, rangeOf, type Invoice } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusPill } from '../common/StatusPill';

interface Props {
  invoice: Invoice;
  /** The invoices around it, one of which may have replaced it. */
  among?: readonly Invoice[];
}

export function InvoiceStatus({ invoice, among = [] }: Props): ReactElement {
  if (invoice.state === 'draft') return <StatusPill label="Draft" tone="warn" />;
  const replaced = among.some(
    (other) => other.replaces_invoice_id === invoice.id && other.state === 'issued'
  );
  return <StatusPill label={replaced ? 'Replaced' : 'Issued'} tone={replaced ? 'muted' : 'good'} />;
}

export function InvoiceCard({ invoice, among }: Props): ReactElement {
  const navigation = useNavigation();
  const { id, number, role, tenant_name, total, currency } = invoice;
  return (
    <Card onPress={() => navigation.navigate('Invoice', { invoiceId: id })} className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong">{formatDayRange(rangeOf(invoice))}</AppText>
        <InvoiceStatus invoice={invoice} among={among} />
      </View>
      <AppText variant="detail" tone="muted">
        {formatMoney(total, currency)} · {number}
        {role === 'landlord' && ` · ${tenant_name}`}
      </AppText>
    </Card>
  );
}
