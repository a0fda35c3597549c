import { useMemo } from 'react';
import { DisplayContext, useDisplay } from '@/hooks/useDisplay';
import { MAX_FIXED_TEXT_SCALE } from '@/theme/typography';

/** Limits `textScale` for controls that cannot scroll and large numbers that must not wrap. */
export default function TextScaleLimit({ children }) {
  const display = useDisplay();
  const limitedDisplay = useMemo(
    () => ({ ...display, textScale: Math.min(display.textScale, MAX_FIXED_TEXT_SCALE) }),
    [display],
  );
  return <DisplayContext value={limitedDisplay}>{children}</DisplayContext>;
}
