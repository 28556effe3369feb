import type { TradeSummary } from '@journal/core';
import { useEffect, useState } from 'react';
import { isNearlyPrepared, prepareResults } from './closed-results';

/** False while many of these trades' results are being worked out, as after a launch or an import. */
export function useHasResults(finished: readonly TradeSummary[] | null): boolean {
  const [prepared, setPrepared] = useState<typeof finished>(null);
  const hasResults = finished !== null && (finished === prepared || isNearlyPrepared(finished));
  useEffect(() => {
    if (!finished || hasResults) return;
    let isWanted = true;
    void prepareResults(finished, () => isWanted).then((results) => results && setPrepared(finished));
    return () => void (isWanted = false);
  }, [finished, hasResults]);
  return hasResults;
}
