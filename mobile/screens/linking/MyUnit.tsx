import type { TenancyDetail } from '@landlord-tenant/domain';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BlankSlate } from '../../components/common/BlankSlate';
import { ComingSoonTile } from '../../components/common/ComingSoonTile';
import { QueryView } from '../../components/common/QueryView';
import { TabScreen } from '../../components/common/TabScreen';
import { RentedUnitView } from '../../components/linking/RentedUnitView';
import { UnitSwitcher } from '../../components/linking/UnitSwitcher';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useTenancies } from '../../hooks/useTenancies';
import type { TabRoutes } from '../../utils/routes';

function chooseTenancy(all: TenancyDetail[], wantedId?: string): TenancyDetail | undefined {
  return (
    all.find(({ id }) => id === wantedId) ?? all.find(({ state }) => state === 'active') ?? all[0]
  );
}

export function MyUnit(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'MyUnit'>>();
  const tenancies = useTenancies({ role: 'tenant' });
  useRefreshOnFocus('tenancies');
  useRefreshOnFocus('rent-logs');
  useRefreshOnFocus('files');
  useRefreshOnFocus('invoices');
  const shown = chooseTenancy(tenancies.data ?? [], params?.tenancyId);
  const linkUnit = (): void => navigation.navigate('LinkUnit');

  return (
    <TabScreen
      title="My unit"
      action={shown && { icon: 'add', label: 'Link another unit', onPress: linkUnit }}>
      <QueryView query={tenancies}>
        {(all) =>
          shown ? (
            <>
              {all.length > 1 && (
                <UnitSwitcher
                  tenancies={all}
                  shown={shown}
                  onChange={(tenancyId) =>
                    navigation.navigate('Tabs', { screen: 'MyUnit', params: { tenancyId } })
                  }
                />
              )}
              <RentedUnitView key={shown.id} tenancy={shown} />
            </>
          ) : (
            <BlankSlate
              icon="key-outline"
              title="Link your unit"
              message="Ask your landlord for an invite code. With it you can see your rent terms and log payments."
              action={{ label: 'Link unit', onPress: linkUnit }}
            />
          )
        }
      </QueryView>
      <ComingSoonTile feature="Maintenance" icon="construct-outline" />
    </TabScreen>
  );
}
