import {
  formatMoney,
  leftToPay,
  PAYMENT_METHODS,
  Refusal,
  termsPricing,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import type { LogFormState } from '../../hooks/useLogForm';
import { today } from '../../utils/device';
import { totalPaid } from '../../utils/logForm';
import { choicesOf } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { DateField } from '../common/DateField';
import { FieldFrame } from '../common/FieldFrame';
import { DAY_IN_ROW, FieldRow, IN_ROW } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { Segments } from '../common/Segments';
import { TextField } from '../common/TextField';

const METHODS = choicesOf(PAYMENT_METHODS);

export function PaymentFields({ form, values, basis, priced }: LogFormState): ReactElement {
  const { control, setValue } = form;
  const { currency } = termsPricing(basis.tenancy, values.period_start ?? today());
  const paid = totalPaid(basis, values);

  const sums: string[] = [];
  if (!(paid instanceof Refusal) && !(priced instanceof Refusal)) {
    const left = leftToPay({ amount_due: priced.total, amount_paid: paid });
    if (basis.addsTo) {
      const before = formatMoney(basis.addsTo.amount_paid, currency);
      sums.push(`With the ${before} paid before, that makes ${formatMoney(paid, currency)}.`);
    }
    if (left !== '0.00') sums.push(`${formatMoney(left, currency)} is left to pay.`);
  }

  return (
    <>
      <FieldRow>
        <NumberField
          required
          control={control}
          name="amount_paid"
          label={basis.addsTo ? 'Amount paid now' : 'Amount paid'}
          currency={currency}
          className={IN_ROW}
        />
        <DateField
          required
          control={control}
          name="paid_on"
          label="Paid on"
          className={DAY_IN_ROW}
        />
      </FieldRow>
      {sums.length > 0 && (
        <AppText variant="detail" tone="muted">
          {sums.join(' ')}
        </AppText>
      )}
      <FieldFrame label="Method">
        <Segments
          label="Method"
          options={METHODS}
          value={values.method}
          onChange={(method) => setValue('method', method, { shouldDirty: true })}
        />
      </FieldFrame>
      <TextField multiline control={control} name="note" label="Note" />
    </>
  );
}
