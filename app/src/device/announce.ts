import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions. Elsewhere the same text is read from the region that shows it. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
