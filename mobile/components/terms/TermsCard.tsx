import {
  capitalize,
  describeRent,
  formatDay,
  formatMoney,
  formatMoneyBriefly,
  rentBasis,
  rentOf,
  shownTerms,
  termsTimeline,
  type Day,
  type RentedUnit,
  type TermsSpan,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { today } from '../../utils/device';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { RoundButton } from '../common/RoundButton';
import { StatusPill } from '../common/StatusPill';

interface Props {
  unit: RentedUnit;
  onChange?: () => void;
  onWithdraw?: (day: Day) => void;
}

/** The terms in force, with scheduled and past ones below. Read-only without its actions. */
export function TermsCard({ unit, onChange, onWithdraw }: Props): ReactElement {
  const terms = shownTerms(unit, today());
  const { currency, deposit, effective_from, meter_rate } = terms;
  const timeline = termsTimeline(unit, today());
  const others = [
    ...timeline.filter(({ when }) => when === 'scheduled'),
    ...timeline.filter(({ when }) => when === 'past').reverse(),
  ];
  return (
    <Card className="pb-1">
      <View className="rounded-xl bg-link-tint px-3.5 py-3">
        <AppText variant="detail" tone="muted">
          {capitalize(terms.rent_type)} rent
          {terms.rent_type === 'daily' && `, billed ${terms.period}`}
          {effective_from && ` · from ${formatDay(effective_from)}`}
        </AppText>
        <AppText variant="figure" tone="link">
          {formatMoney(rentOf(terms), currency)}
          <AppText tone="link">{` /\u00a0${rentBasis(terms)}`}</AppText>
        </AppText>
        {meter_rate !== null && (
          <AppText tone="link">
            + {formatMoneyBriefly(meter_rate, currency)} per unit · {terms.meter_name}
          </AppText>
        )}
      </View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <AppText variant="detail" tone="muted">
          {deposit === null ? 'No deposit' : `Deposit ${formatMoney(deposit, currency)}`}
        </AppText>
        {onChange && <PillButton variant="link" label="Change rent" onPress={onChange} />}
      </View>
      {others.map((span) => (
        <OtherTerms key={span.terms.effective_from} {...span} onWithdraw={onWithdraw} />
      ))}
    </Card>
  );
}

function OtherTerms({
  terms,
  until,
  when,
  onWithdraw,
}: TermsSpan & Pick<Props, 'onWithdraw'>): ReactElement {
  const from = terms.effective_from;
  const scheduled = when === 'scheduled';
  const dates = [from && `from ${formatDay(from)}`, until && `until ${formatDay(until)}`];
  const deposit = terms.deposit && `deposit ${formatMoneyBriefly(terms.deposit, terms.currency)}`;
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 border-t border-line py-2">
      <Icon
        name={scheduled ? 'time-outline' : 'checkmark-circle-outline'}
        tone={scheduled ? 'warn' : 'muted'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant={scheduled ? 'label' : 'detail'} tone={scheduled ? 'ink' : 'muted'}>
            {describeRent(terms)}
          </AppText>
          {scheduled && <StatusPill label="Scheduled" tone="warn" />}
        </View>
        <AppText variant="caption" tone="muted">
          {capitalize([dates.filter(Boolean).join(' '), deposit].filter(Boolean).join(' · '))}
        </AppText>
      </View>
      {scheduled && from && onWithdraw && (
        <View className="-mx-2.5">
          <RoundButton
            icon="close"
            tone="muted"
            label={`Withdraw the change from ${formatDay(from)}`}
            onPress={() => onWithdraw(from)}
          />
        </View>
      )}
    </View>
  );
}
