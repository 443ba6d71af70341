import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '../../components/common/BlankSlate';
import { PillButton } from '../../components/common/PillButton';
import { PLAIN_LIST } from '../../components/common/plainList';
import { PushedScreen } from '../../components/common/PushedScreen';
import { QueryView } from '../../components/common/QueryView';
import { InvoiceCard } from '../../components/invoices/InvoiceCard';
import { GUTTER } from '../../config/theme';
import { useAssignFirst } from '../../hooks/useAssignFirst';
import { useInvoices } from '../../hooks/useInvoices';
import { useTenancies } from '../../hooks/useTenancies';
import { joinQueries } from '../../utils/joinQueries';
import type { ScreenProps } from '../../utils/routes';

export function Invoices({ route, navigation }: ScreenProps<'Invoices'>): ReactElement {
  const { propertyId, unitId, tenancyId } = route.params;
  const invoices = useInvoices(tenancyId ? { tenancy_id: tenancyId } : { unit_id: unitId });
  const tenancies = useTenancies({ role: 'landlord', unit_id: unitId });
  const tenancy = tenancies.data?.find(({ id, state }) =>
    tenancyId ? id === tenancyId : state === 'active'
  );
  const both = joinQueries({ invoices, tenancies });
  const assignFirst = useAssignFirst({ propertyId, unitId });

  function generate(): void {
    if (tenancy) return navigation.navigate('NewInvoice', { tenancyId: tenancy.id });
    void assignFirst('An invoice belongs to a tenancy. For a past tenant, open their tenancy.');
  }

  return (
    <PushedScreen
      title="Invoices"
      scroll={false}
      footer={tenancies.data && <PillButton icon="add" label="New invoice" onPress={generate} />}>
      <QueryView
        query={{ ...both, data: both.data?.invoices }}
        empty={
          <BlankSlate
            icon="document-text-outline"
            title="No invoices yet"
            message="Generate one from a rent period, then share it as a PDF."
          />
        }>
        {(all) => (
          <FlashList
            {...PLAIN_LIST}
            data={all}
            keyExtractor={({ id }) => id}
            contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 16 }}
            renderItem={({ item }) => (
              <View className="pb-3">
                <InvoiceCard invoice={item} among={all} />
              </View>
            )}
          />
        )}
      </QueryView>
    </PushedScreen>
  );
}
