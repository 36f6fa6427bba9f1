// These hooks replace `aria-live`, which React Native implements on Android alone.
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Speaks `message` on mount and whenever it changes, unless it is null or its screen is covered. */
export function useAnnouncement(message: string | null): void {
  useMessageEffect(message, null);
}

/** Like `useAnnouncement`, but silent on mount: for text that the screen shows from the start. */
export function useChangeAnnouncement(message: string | null): void {
  useMessageEffect(message, message);
}

function useMessageEffect(message: string | null, initialMessage: string | null): void {
  const isFocused = useIsScreenFocused();
  const previousMessage = useRef(initialMessage);
  const announceMessage = useEffectEvent((text: string) => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (message !== null && message !== previousMessage.current) announceMessage(message);
    previousMessage.current = message;
  }, [message]);
}
