import { capitalize, floorTitle, letRelative } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { MenuRow } from '../../components/common/MenuRow';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StatusPill } from '../../components/common/StatusPill';
import { WithAside } from '../../components/common/WithAside';
import { FileGallery } from '../../components/files/FileGallery';
import { OpenUploads } from '../../components/files/OpenUploads';
import { WithUnit, type UnitInProperty } from '../../components/properties/WithProperty';
import { LogRentButton } from '../../components/rent-logs/LogRentButton';
import { RecentLogs } from '../../components/rent-logs/RecentLogs';
import { PastTenancies } from '../../components/tenancies/PastTenancies';
import { TenancyCard } from '../../components/tenancies/TenancyCard';
import { PartsSection } from '../../components/units/PartsSection';
import { UnitMenu } from '../../components/units/UnitMenu';
import { UnitTerms } from '../../components/units/UnitTerms';
import { useAssignFirst } from '../../hooks/useAssignFirst';
import type { ScreenProps } from '../../utils/routes';
import { kinIn, standingOf } from '../../utils/structure';

/** A longer label may be cut short in the header, so it is repeated below. */
const FITS_HEADER = 20;

export function UnitDetail({ route }: ScreenProps<'UnitDetail'>): ReactElement {
  return (
    <WithUnit title="Unit" {...route.params}>
      {(subject) => <UnitOverview {...subject} />}
    </WithUnit>
  );
}

function UnitOverview({ property, unit }: UnitInProperty): ReactElement {
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const params = { propertyId: property.id, unitId: unit.id };
  const kin = kinIn(property);
  const occupied = letRelative(unit, kin);
  const assign = (): void => navigation.navigate('TenantEditor', params);
  const assignFirst = useAssignFirst(params);
  const invoices = { label: 'Invoices', onPress: () => navigation.navigate('Invoices', params) };

  return (
    <PushedScreen
      title={unit.label}
      actions={[
        {
          icon: 'create-outline',
          label: 'Edit unit',
          onPress: () => navigation.navigate('UnitEditor', params),
        },
        { icon: 'ellipsis-vertical', label: 'Unit actions', onPress: () => setMenuOpen(true) },
      ]}
      footer={
        unit.tenancy ? (
          <LogRentButton tenancyId={unit.tenancy.id} />
        ) : (
          !occupied && <PillButton label="Assign tenant" onPress={assign} />
        )
      }>
      <WithAside aside={<StatusPill {...standingOf(unit, kin)} />}>
        <AppText tone="muted">
          {[
            unit.label.length > FITS_HEADER && unit.label,
            capitalize(unit.type),
            floorTitle(unit.floor_label ?? ''),
            property.name,
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </WithAside>
      <UnitTerms property={property} unit={unit} />

      <SectionHeading title="Tenancy" />
      {unit.tenancy ? (
        <TenancyCard propertyId={property.id} tenancy={unit.tenancy} />
      ) : (
        <Card>
          <AppText tone="muted">
            {occupied
              ? `${occupied.label} is let to ${occupied.tenancy?.tenant_name}, so ${unit.label} can’t be let until that tenancy ends.`
              : 'No one rents this unit. Assign a tenant to log rent and invite them.'}
          </AppText>
          {!occupied && (
            <PillButton
              variant="link"
              label="Generate invite code"
              className="-mb-3 self-start"
              onPress={() => assignFirst('A code links a tenant’s account to their tenancy.')}
            />
          )}
        </Card>
      )}
      {unit.tenancy && <OpenUploads parentId={unit.tenancy.id} />}

      <PartsSection property={property} unit={unit} />
      <FileGallery parent_type="unit" parent_id={unit.id} />
      {unit.tenancy ? (
        <RecentLogs tenancyId={unit.tenancy.id} link={invoices} />
      ) : (
        <Card flush>
          <MenuRow chevron icon="document-text-outline" {...invoices} />
        </Card>
      )}
      {unit.last_let_on && <PastTenancies unitId={unit.id} />}
      <UnitMenu
        property={property}
        unit={unit}
        visible={menuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </PushedScreen>
  );
}
