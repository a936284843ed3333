import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each change of `text` on iOS, which has no live regions. */
export function useAnnouncement(text) {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousTextRef.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}

/** Announces `text` when it appears. Only browsers do that for the alert role. */
export function useAlertAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
