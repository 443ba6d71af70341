import { AccessibilityInfo } from 'react-native';
import ToastMessage from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  tone?: 'good' | 'link' | 'danger';
  action?: { label: string; onPress: () => void };
}

const READING_TIME_MS = 3500;
const ACTING_TIME_MS = 10_000;

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  ToastMessage.show({
    type: 'notice',
    props: content,
    visibilityTime: content.action || content.tone === 'danger' ? ACTING_TIME_MS : READING_TIME_MS,
  });
}

export function hideToast(): void {
  ToastMessage.hide();
}
