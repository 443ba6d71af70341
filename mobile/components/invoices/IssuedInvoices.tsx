import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useInvoices } from '../../hooks/useInvoices';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { QueryView } from '../common/QueryView';
import { SectionHeading } from '../common/SectionHeading';
import { InvoiceCard } from './InvoiceCard';

const SHOWN_AT_FIRST = 3;

/** The tenant's section. The server sends a tenant no drafts. */
export function IssuedInvoices({ tenancyId }: { tenancyId: string }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <View className="gap-2.5">
      <SectionHeading title="Invoices" />
      <QueryView
        query={useInvoices({ tenancy_id: tenancyId })}
        empty={<AppText tone="muted">Your landlord has not issued any.</AppText>}>
        {(invoices) => (
          <>
            {(showsAll ? invoices : invoices.slice(0, SHOWN_AT_FIRST)).map((invoice) => (
              <InvoiceCard key={invoice.id} invoice={invoice} among={invoices} />
            ))}
            {!showsAll && invoices.length > SHOWN_AT_FIRST && (
              <PillButton
                variant="link"
                label={`Show all ${invoices.length} invoices`}
                onPress={() => setShowsAll(true)}
              />
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}
