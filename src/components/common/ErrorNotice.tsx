import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notice } from './Notice';

/** The outcome of a failed action. A screen reader announces it. */
export const ErrorNotice = ({ message }: { message: string }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View role="alert">
      <Notice tone="critical" message={message} />
    </View>
  );
};
