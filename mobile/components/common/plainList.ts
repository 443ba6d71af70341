import { GUTTER } from '../../config/theme';
import { ListCell } from './ListCell';

/** The props that every screen's FlashList shares. */
export const PLAIN_LIST = {
  CellRendererComponent: ListCell,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // Holding the visible rows still would hide whatever is added or found above them.
  maintainVisibleContentPosition: { disabled: true },
  contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
} as const;
