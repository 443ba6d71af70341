import {
  hasEveryWord,
  searchText,
  searchWords,
  type Property,
  type SearchHit,
} from '@landlord-tenant/domain';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useUnitSearch } from '../../hooks/useUnitSearch';
import { AppText } from '../common/AppText';
import { PLAIN_LIST } from '../common/plainList';
import { SearchBox } from '../common/SearchBox';
import { PropertyTile } from './PropertyTile';
import { SearchHitTile } from './SearchHitTile';

type Entry = Property | SearchHit;

const isHit = (entry: Entry): entry is SearchHit => 'unit_id' in entry;
const keyOf = (entry: Entry): string => (isHit(entry) ? entry.unit_id : entry.id);
const renderEntry = ({ item }: { item: Entry }): ReactElement =>
  isHit(item) ? <SearchHitTile hit={item} /> : <PropertyTile property={item} />;

interface Props {
  properties: Property[];
  /** Ends the list while nothing is being searched for. */
  footer: ReactElement;
}

/** Properties are searched on the phone, and their units and tenants by the server. */
export function PropertyList({ properties, footer }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const { found, searching, failed } = useUnitSearch(query);
  const texts = useMemo(
    () => properties.map(({ name, address }) => searchText(name, address)),
    [properties]
  );
  const entries = useMemo((): Entry[] => {
    const words = searchWords(query);
    if (words.length === 0) return properties;
    const named = properties.filter((_, index) => hasEveryWord(texts[index] ?? '', words));
    return [...named, ...(found?.items ?? [])];
  }, [properties, texts, query, found]);

  function searchNote(): string {
    if (searching) return 'Searching…';
    if (failed)
      return 'Units and tenants can’t be searched without the server. Open a property to search it.';
    if (found?.next_cursor) return 'There are more. Type more to narrow it down.';
    return entries.length === 0 ? 'Nothing matches. Try fewer letters.' : '';
  }

  return (
    <>
      <SearchBox
        placeholder="Property, unit or tenant"
        value={typed}
        onChange={setTyped}
        className="mx-6 my-3"
      />
      <FlashList
        data={entries}
        keyExtractor={keyOf}
        getItemType={(entry) => (isHit(entry) ? 'unit' : 'property')}
        renderItem={renderEntry}
        {...PLAIN_LIST}
        ListFooterComponent={
          query.trim() === '' ? (
            footer
          ) : (
            <AppText aria-live="polite" variant="detail" tone="muted" className="text-center">
              {searchNote()}
            </AppText>
          )
        }
      />
    </>
  );
}
