import { createContext, useContext } from 'react';

export const DisplayContext = createContext(null);

/**
 * @returns {{ textScale: number, isNarrow: boolean, isShort: boolean, isTall: boolean, isMotionReduced: boolean }}
 *   `textScale` is the app's font scale multiplied by the operating system's. `isNarrow`
 *   and `isShort` say that the window is small for its text, so a layout should stack or shrink.
 */
export function useDisplay() {
  return useContext(DisplayContext);
}
