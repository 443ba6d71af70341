import { useWindowDimensions } from 'react-native';

/** Whether the phone's font scale leaves too little room to set things side by side. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
