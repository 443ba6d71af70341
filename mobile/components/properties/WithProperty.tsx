import type { PropertyWithUnits, Unit } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useProperty } from '../../hooks/useProperties';
import { kinIn } from '../../utils/structure';
import { BlankSlate } from '../common/BlankSlate';
import { WithData } from '../common/WithData';
import { PushedScreen } from '../common/PushedScreen';

interface Props<Subject> {
  /** Shown until the screen itself can be drawn. */
  title: string;
  propertyId: string;
  children: (subject: Subject) => ReactElement;
}

export function WithProperty({
  title,
  propertyId,
  children,
}: Props<PropertyWithUnits>): ReactElement {
  return (
    <WithData title={title} query={useProperty(propertyId)}>
      {children}
    </WithData>
  );
}

export interface UnitInProperty {
  property: PropertyWithUnits;
  unit: Unit;
}

export function WithUnit({
  unitId,
  children,
  ...frame
}: Props<UnitInProperty> & { unitId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <WithProperty {...frame}>
      {(property) => {
        const unit = kinIn(property).byId.get(unitId);
        if (unit) return children({ property, unit });
        return (
          <PushedScreen title={frame.title}>
            <BlankSlate
              icon="trash-outline"
              title="This unit is not here"
              message="If it was deleted, it can be restored."
              action={{ label: 'Open Deleted', onPress: () => navigation.navigate('Deleted') }}
            />
          </PushedScreen>
        );
      }}
    </WithProperty>
  );
}
