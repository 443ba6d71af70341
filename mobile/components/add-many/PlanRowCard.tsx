import { describeRent, readTerms, type PlanTarget, type UnitType } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DEVICE_MARKS } from '../../utils/device';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { TermsFields } from '../terms/TermsFields';
import { UNIT_ICONS } from '../units/unitIcons';
import { LayoutFields } from './LayoutFields';
import { describeRow, type TypedPlan } from './typedPlan';

interface RowProps {
  index: number;
  target: PlanTarget;
}

export function ClosedPlanRow({
  index,
  target,
  onOpen,
}: RowProps & { onOpen: () => void }): ReactElement {
  const { control } = useFormContext<TypedPlan>();
  const { layout, terms: typed } = useWatch({ control, name: `rows.${index}` });
  const { terms } = readTerms(typed, DEVICE_MARKS);
  return (
    <Card flush onPress={onOpen} className="flex-row items-center gap-2.5 px-3.5 py-2">
      <Avatar icon={UNIT_ICONS[layout.type]} />
      <View className="flex-1">
        <AppText variant="strong">{describeRow(layout, target)}</AppText>
        <AppText variant="detail" tone={terms ? 'muted' : 'warn'}>
          {terms ? describeRent(terms) : 'Needs its rent'}
        </AppText>
      </View>
      <Icon name="chevron-down" />
    </Card>
  );
}

export function OpenPlanRow(row: RowProps & { types: readonly UnitType[] }): ReactElement {
  return (
    <View className="gap-2.5 rounded-2xl border border-brand p-3">
      <LayoutFields {...row} />
      <TermsFields name={`rows.${row.index}.terms`} brief />
    </View>
  );
}
