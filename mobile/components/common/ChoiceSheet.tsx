import { hasEveryWord, searchText, searchWords } from '@landlord-tenant/domain';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SearchBox } from './SearchBox';
import { Sheet, type SheetProps } from './Sheet';

/** How many options are drawn at first, beyond the chosen one. */
const SCREENFUL = 10;

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Searched but not shown. */
  keywords?: string;
}

interface ListProps<Value> {
  options: readonly Choice<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  /** The placeholder of a search box over the labels and details. */
  search?: string;
}

/** Closes itself once an option is picked. */
export function ChoiceSheet<Value>({
  title,
  visible,
  onClose,
  onChange,
  ...list
}: SheetProps & ListProps<Value>): ReactElement {
  return (
    <Sheet {...{ title, visible, onClose }} scroll={false}>
      <ChoiceList
        {...list}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

function ChoiceList<Value>({ options, value, onChange, search }: ListProps<Value>): ReactElement {
  const [text, setText] = useState('');
  const words = searchWords(text);
  const matches = options.filter(({ label, detail, keywords }) =>
    hasEveryWord(searchText(label, detail, keywords), words)
  );

  const list = useRef<FlatList<Choice<Value>>>(null);
  const hasOpened = useRef(false);
  const chosen = Math.max(
    0,
    options.findIndex((option) => option.value === value)
  );
  const drawn = Math.min(options.length, chosen + SCREENFUL);
  function openAtChosen(_: number, height: number): void {
    if (hasOpened.current || height === 0) return;
    hasOpened.current = true;
    // Rows differ in height, so it aims a few above.
    if (chosen > 3)
      list.current?.scrollToOffset({ offset: (height * (chosen - 3)) / drawn, animated: false });
  }

  return (
    <View className={search ? 'h-[520px] shrink' : 'shrink'}>
      {search ? (
        <SearchBox placeholder={search} value={text} onChange={setText} className="mx-6 mb-2" />
      ) : null}
      <FlatList
        ref={list}
        data={matches}
        initialNumToRender={drawn}
        onContentSizeChange={openAtChosen}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText tone="muted" className="px-6 py-4">
            Nothing matches. Try fewer letters.
          </AppText>
        }
        renderItem={({ item }) => (
          <Pressable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => onChange(item.value)}
            className="min-h-[52px] flex-row items-center gap-3 px-6 py-2 active:opacity-60">
            <View className="flex-1">
              <AppText variant={item.value === value ? 'strong' : 'body'}>{item.label}</AppText>
              {item.detail ? (
                <AppText variant="detail" tone="muted">
                  {item.detail}
                </AppText>
              ) : null}
            </View>
            {item.value === value && <Icon name="checkmark" size={22} tone="link" />}
          </Pressable>
        )}
      />
    </View>
  );
}
