import type { ReactElement } from 'react';
import { WithProperty, WithUnit } from '../../components/properties/WithProperty';
import { EditUnitForm } from '../../components/units/EditUnitForm';
import { NewUnitForm } from '../../components/units/NewUnitForm';
import type { ScreenProps } from '../../utils/routes';

export function UnitEditor({ route }: ScreenProps<'UnitEditor'>): ReactElement {
  const { propertyId, unitId, floor } = route.params;
  return unitId ? (
    <WithUnit title="Edit unit" propertyId={propertyId} unitId={unitId}>
      {(subject) => <EditUnitForm {...subject} />}
    </WithUnit>
  ) : (
    <WithProperty title="New unit" propertyId={propertyId}>
      {(property) => <NewUnitForm property={property} floor={floor} />}
    </WithProperty>
  );
}
