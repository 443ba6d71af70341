import { GUTTER } from '../../config/theme';
import { ListCell } from './ListCell';

/** The props that every screen's FlashList shares. */
export const PLAIN_LIST = {
  CellRendererComponent: ListCell,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // Holding the visible rows still would hide whatever is added or found above them.
  maintainVisibleContentPosition: { disabled: true },
  // Left alone, a list lays out its first screenful two rows at a time.
  overrideProps: { initialDrawBatchSize: 12 },
  contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
} as const;
