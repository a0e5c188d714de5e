import type { UnitSystem } from '@workout-meal-log/domain/units';
import { invariant } from 'es-toolkit';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import { getLocalNow } from '../services/Clock';
import { useServices } from '../services/ServicesContext';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';

const DATE_CHECK_INTERVAL_MS = 15_000;

export type Formatter = DateFormatter & QuantityFormatter;

const FormatterContext = createContext<Formatter | null>(null);

interface FormatterProviderProps {
  /** Defaults to the units of the device's region. */
  unitSystem?: UnitSystem;
  children: ReactNode;
}

export function FormatterProvider({ unitSystem, children }: FormatterProviderProps): ReactNode {
  const { clock, appLifecycle, localization } = useServices();
  const { locale, defaultUnits } = localization;
  const [today, setToday] = useState(() => getLocalNow(clock).date);
  const [timeZone, setTimeZone] = useState(clock.getTimeZone);

  useEffect(() => {
    function readClock(): void {
      setToday(getLocalNow(clock).date);
      setTimeZone(clock.getTimeZone());
    }
    const timer = setInterval(readClock, DATE_CHECK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(readClock);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle]);

  const formatter = useMemo(
    () => ({
      ...createDateFormatter({ locale, timeZone, today }),
      ...createQuantityFormatter(locale, unitSystem ?? defaultUnits),
    }),
    [locale, timeZone, today, unitSystem, defaultUnits],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  invariant(formatter, 'useFormatter must be called below FormatterProvider');
  return formatter;
}

/**
 * Keeps the units that applied when it mounted. A form holds its numbers as text, which would
 * change meaning if a pull changed the units.
 */
export function FixedUnitsProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices().localization;
  const parentFormatter = useFormatter();
  const [unitSystem] = useState(parentFormatter.unitSystem);
  const formatter = useMemo(
    () => ({ ...parentFormatter, ...createQuantityFormatter(locale, unitSystem) }),
    [parentFormatter, locale, unitSystem],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
