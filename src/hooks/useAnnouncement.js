import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `text` when it differs from `initialText` or changes. iOS has no live regions. */
export function useAnnouncement(text, initialText = text) {
  const announcedTextRef = useRef(initialText);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== announcedTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    announcedTextRef.current = text;
  }, [text]);
}
