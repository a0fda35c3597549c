import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSettingsStore } from '@/hooks/useAppContext';
import { DisplayContext } from '@/hooks/useDisplay';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';
import { MAX_TEXT_SCALE } from '@/theme/typography';

// In points at a text scale of 1.
const NARROW_WIDTH = 300;
const SHORT_HEIGHT = 720;
const TALL_HEIGHT = 920;

export default function DisplayProvider({ children }) {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = useSettingsStore((state) => state.settings.fontScale);
  const isMotionReduced = useReducedMotion();

  const textScale = Math.min(fontScale * systemFontScale, MAX_TEXT_SCALE);
  const isNarrow = Math.min(width, MAX_CONTENT_WIDTH) / textScale < NARROW_WIDTH;
  const isShort = height / Math.max(textScale, 1) < SHORT_HEIGHT;
  const isTall = height / Math.max(textScale, 1) >= TALL_HEIGHT;
  const display = useMemo(
    () => ({ textScale, isNarrow, isShort, isTall, isMotionReduced }),
    [textScale, isNarrow, isShort, isTall, isMotionReduced],
  );

  return <DisplayContext value={display}>{children}</DisplayContext>;
}
