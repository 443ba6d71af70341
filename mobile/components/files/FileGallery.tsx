import type { FileParent } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFiles } from '../../hooks/useFiles';
import { useStartUpload } from '../../hooks/useUploads';
import { QueryView } from '../common/QueryView';
import { SectionHeading } from '../common/SectionHeading';
import { AddFileTile } from './AddFileTile';
import { TileGrid } from './FileTile';
import { OpenUploads } from './OpenUploads';
import { StoredFileTile } from './StoredFileTile';

/** The landlord's section for the files of a unit or a tenancy. */
export function FileGallery(parent: FileParent): ReactElement {
  const startUpload = useStartUpload();
  return (
    <View className="gap-2.5">
      <SectionHeading title="Photos and documents" />
      <QueryView query={useFiles(parent)}>
        {(files) => (
          <TileGrid>
            {files.map((file) => (
              <StoredFileTile key={file.id} file={file} />
            ))}
            <AddFileTile onChoose={(file) => startUpload(parent, file)} />
          </TileGrid>
        )}
      </QueryView>
      <OpenUploads parentId={parent.parent_id} />
    </View>
  );
}
