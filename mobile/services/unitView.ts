import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../utils/store';

export type UnitView = 'list' | 'building';

const KEY = 'unit-view';

/** How this phone shows a property's units. It is read at launch, before any property opens. */
export const unitView = createStore<UnitView>('list');

export async function restoreUnitView(): Promise<void> {
  unitView.set((await AsyncStorage.getItem(KEY)) === 'building' ? 'building' : 'list');
}

export function chooseUnitView(view: UnitView): void {
  unitView.set(view);
  void AsyncStorage.setItem(KEY, view);
}
