import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { BlankSlate } from '../../components/common/BlankSlate';
import { PLAIN_LIST } from '../../components/common/plainList';
import { PushedScreen } from '../../components/common/PushedScreen';
import { QueryView } from '../../components/common/QueryView';
import { DeletedTile } from '../../components/properties/DeletedTile';
import { useDeletedActions } from '../../hooks/useDeletedActions';
import { usePagedList } from '../../hooks/usePagedList';
import { fetchDeleted } from '../../services/deleted';

export function Deleted(): ReactElement {
  const list = usePagedList(['deleted'], fetchDeleted);
  const actions = useDeletedActions();
  return (
    <PushedScreen title="Deleted" scroll={false}>
      <QueryView
        query={list}
        empty={
          <BlankSlate
            icon="trash-outline"
            title="Nothing is deleted"
            message="Properties and units that you delete wait here, with their history, until you restore them."
          />
        }>
        {(items) => (
          <FlashList
            {...PLAIN_LIST}
            data={items}
            keyExtractor={({ id }) => id}
            onEndReached={list.loadMore}
            renderItem={({ item }) => <DeletedTile item={item} {...actions} />}
          />
        )}
      </QueryView>
    </PushedScreen>
  );
}
