import type { Tenancy } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFiles } from '../../hooks/useFiles';
import { joinQueries } from '../../utils/joinQueries';
import { AppText } from '../common/AppText';
import { QueryView } from '../common/QueryView';
import { SectionHeading } from '../common/SectionHeading';
import { TileGrid } from './FileTile';
import { StoredFileTile } from './StoredFileTile';

/** What the landlord has shared with a tenant, of the unit's files and the tenancy's. */
export function SharedFiles({ tenancy }: { tenancy: Tenancy }): ReactElement {
  const both = joinQueries({
    ofUnit: useFiles({ parent_type: 'unit', parent_id: tenancy.unit_id }),
    ofTenancy: useFiles({ parent_type: 'tenancy', parent_id: tenancy.id }),
  });
  const data = both.data && [...both.data.ofUnit, ...both.data.ofTenancy];
  return (
    <View className="gap-2.5">
      <SectionHeading title="Photos and documents" />
      <QueryView
        query={{ ...both, data }}
        empty={<AppText tone="muted">Your landlord has not shared any.</AppText>}>
        {(files) => (
          <TileGrid>
            {files.map((file) => (
              <StoredFileTile key={file.id} file={file} readOnly />
            ))}
          </TileGrid>
        )}
      </QueryView>
    </View>
  );
}
