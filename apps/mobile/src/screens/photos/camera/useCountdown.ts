import { useEffect, useEffectEvent, useState } from 'react';

import { useSharedState } from '../../../appWindow/sharedState';
import { useWindowState } from '../../../appWindow/useWindowState';

interface Countdown {
  /** Null while the countdown is not running. */
  remainingSeconds: number | null;
  start: (seconds: number) => void;
  cancel: () => void;
}

/** Vibrates each second, since the user may not see the screen. Leaving the app cancels it. */
export function useCountdown(onFinish: () => void): Countdown {
  const { haptics } = useSharedState();
  const isWindowActive = useWindowState() === 'active';
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  if (!isWindowActive && remainingSeconds !== null) setRemainingSeconds(null);

  const handleTick = useEffectEvent((seconds: number) => {
    setRemainingSeconds(seconds > 0 ? seconds : null);
    if (seconds > 0) haptics.playHaptic('selection');
    else onFinish();
  });

  useEffect(() => {
    if (remainingSeconds === null) return;
    const timer = setTimeout(() => handleTick(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return { remainingSeconds, start: setRemainingSeconds, cancel: () => setRemainingSeconds(null) };
}
