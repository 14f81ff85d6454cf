import { focusManager } from '@tanstack/react-query';
import { toIsoDate, type IsoDate } from '@tickover/contracts/common';
import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed each minute and when the app returns to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);

  return now;
}

export function useToday(): IsoDate {
  return toIsoDate(useNow());
}
