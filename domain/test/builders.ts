import {
  addUnits,
  arrangeUnits,
  attempt,
  completeTerms,
  presentUnit,
  Refusal,
  type Unit,
} from '../src';

export const TODAY = '2027-01-06';

export const fixed = (amount, more = {}) =>
  completeTerms({ rent_type: 'fixed', amount, currency: 'INR', ...more });

export const daily = (daily_rate, more = {}) =>
  completeTerms({ rent_type: 'daily', daily_rate, currency: 'INR', ...more });

export const metered = (base_amount, meter_rate, more = {}) =>
  completeTerms({
    rent_type: 'metered',
    base_amount,
    meter_rate,
    meter_name: 'Electricity',
    currency: 'INR',
    ...more,
  });

/** `history(first, ['2027-08-01', next])` */
export const history = (first, ...changes) => [
  { ...first, effective_from: null },
  ...changes.map(([effective_from, terms]) => ({ ...terms, effective_from })),
];

export const tenancyOf = (more = {}) => ({
  id: 'tenancy',
  tenant_name: 'Mira Das',
  tenant_user_id: null,
  start_date: '2026-07-01',
  billing_start: null,
  end_date: null,
  state: 'active',
  ended_at: null,
  recorded_through: null,
  ...more,
});

/** A draft whose id is its label, unless it says otherwise. */
export const draftOf = (label, more = {}) => ({
  id: label,
  label,
  type: 'flat',
  ...fixed('12000.00'),
  ...more,
});

export const unitOf = (label, more = {}): Unit => {
  const [unit] = addUnits([], [draftOf(label)], { property_id: 'property' });
  return presentUnit({ ...unit, ...more }, TODAY);
};

export const propertyOf = (...units) => arrangeUnits(units);

export function refusalOf(work) {
  const result = attempt(work);
  if (!(result instanceof Refusal)) throw new Error(`Not refused: ${JSON.stringify(result)}`);
  return result;
}

export function idMaker() {
  let made = 0;
  return () => `new-${++made}`;
}

export const scheduleOf = (terms_history, more = {}) => tenancyOf({ terms_history, ...more });

/** A confirmed log whose id is its first day. */
export const logOf = (period_start, period_end, more = {}) => ({
  id: period_start,
  period_start,
  period_end,
  status: 'confirmed',
  prev_reading: null,
  curr_reading: null,
  corrects_log_id: null,
  superseded_by: null,
  ...more,
});
