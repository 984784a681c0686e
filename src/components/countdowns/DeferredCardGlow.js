import { Suspense, lazy, useEffect, useState } from 'react';

// Long enough for the list's first paint and for the transition back from the form.
const START_DELAY_MS = 400;

// Reanimated is a third of the web bundle, so it loads on demand. Offline, the glow is skipped.
const CardGlow = lazy(() => import('./CardGlow').catch(() => ({ default: () => null })));

/** Mounts `CardGlow` after START_DELAY_MS, so that loading Reanimated does not delay the card. */
export default function DeferredCardGlow(glowProps) {
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Suspense>{hasStarted && <CardGlow {...glowProps} />}</Suspense>;
}
