import { plural, type AccountSummary } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { deleteAccount, fetchAccountSummary } from '../../services/accounts';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import { countRecords } from '../../utils/wording';
import { MenuRow } from '../common/MenuRow';

function describeLoss(summary: AccountSummary): string {
  const records = [
    plural(summary.property_count, 'property', 'properties'),
    plural(summary.unit_count, 'unit'),
    countRecords(summary),
  ].join(', ');
  return [
    summary.property_count > 0 && `This removes ${records}, and unlinks your tenants.`,
    summary.linked_count > 0 &&
      `You will be unlinked from ${plural(summary.linked_count, 'rented unit')}. The landlord keeps the rent logs.`,
    'Your account cannot be brought back.',
  ]
    .filter(Boolean)
    .join(' ');
}

async function askAndDelete(): Promise<void> {
  const sure = await confirm({
    title: 'Delete your account?',
    message: describeLoss(await fetchAccountSummary()),
    confirmLabel: 'Delete for good',
    danger: true,
  });
  if (!sure) return;
  await deleteAccount();
  showToast({ message: 'Your account has been deleted.' });
}

export function DeleteAccountRow(): ReactElement {
  const { run, busy } = useAction({ send: askAndDelete, refresh: [] });
  return (
    <MenuRow danger icon="trash-outline" label="Delete account" disabled={busy} onPress={run} />
  );
}
