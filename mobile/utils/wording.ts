import {
  capitalize,
  formatDay,
  localDay,
  plural,
  unitWithProperty,
  type DeletedItem,
  type Role,
  type TenancyNames,
  type Unit,
} from '@landlord-tenant/domain';

/** "Flat 2A", or "3 units". */
export function nameUnits(units: readonly Pick<Unit, 'label'>[]): string {
  const [only, second] = units;
  return only && !second ? only.label : plural(units.length, 'unit');
}

/** Whose tenancy it is, as far as the reader needs telling. */
export function tenancyCaption(named: TenancyNames & { role: Role }): string {
  const unit = unitWithProperty(named);
  return named.role === 'landlord' ? `${named.tenant_name} · ${unit}` : unit;
}

type RecordCounts = Pick<
  DeletedItem,
  'tenancy_count' | 'log_count' | 'invoice_count' | 'file_count'
>;

/** "2 tenancies, 14 rent logs, 1 invoice and 0 files". */
export function countRecords(counts: RecordCounts): string {
  const records = [
    plural(counts.tenancy_count, 'tenancy', 'tenancies'),
    plural(counts.log_count, 'rent log'),
    plural(counts.invoice_count, 'invoice'),
  ];
  return `${records.join(', ')} and ${plural(counts.file_count, 'file')}`;
}

/** The day of one of the server's timestamps, on this device's calendar. */
export function dayOfTimestamp(timestamp: string): string {
  return formatDay(localDay(new Date(timestamp)));
}

/** For values that are their own labels. */
export function choicesOf<Value extends string>(
  values: readonly Value[]
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: capitalize(value) }));
}
