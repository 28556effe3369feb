import { createContext, use, useEffect } from 'react';

export const TypingContext = createContext<((hasTyping: boolean) => void) | null>(null);

/** Has the sheet around a form ask before it drops what was typed. Outside a sheet it does nothing. */
export function useSheetTyping(hasTyping: boolean): void {
  const report = use(TypingContext);
  useEffect(() => {
    report?.(hasTyping);
    return () => report?.(false);
  }, [report, hasTyping]);
}
