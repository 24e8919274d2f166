import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** A caption that a screen reader speaks when it appears or changes. On a phone, the role alone announces nothing. */
export function AlertText({ message, color }: { message: string; color?: 'danger' }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant="caption" color={color} role="alert">
      {message}
    </AppText>
  );
}
