import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** Counts by the clock, so that time spent in another app, such as the mail app, is included. */
export function useCountdown(durationSeconds: number) {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.getNow());
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now.getTime() - startedAt.getTime()) / 1_000));

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), 1_000);
    return () => clearInterval(timer);
  }, [clock]);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => setStartedAt(clock.getNow()),
  };
}
