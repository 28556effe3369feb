import { t } from '@lingui/core/macro';
import { ApiError } from '@/api/api-error';
import { wordApiError, wordRetry } from '@/api/error-words';

export interface ChartProblem {
  message: string;
  /** False where asking again would change nothing, or happens by itself. */
  canRetry: boolean;
}

/** Why there is no chart, or no newer one. Null for a server that holds no prices, which is no fault. */
export function chartProblem(error: Error | null, ticker: string): ChartProblem | null {
  if (!(error instanceof ApiError) || error.code === 'no_prices') return null;
  if (['not_found', 'invalid_request'].includes(error.code)) {
    return { message: t`No prices found for ${ticker}.`, canRetry: false };
  }
  const retry = wordRetry(error);
  const messages: Record<string, string> = {
    offline: t`Chart unavailable offline`,
    unreachable: t`The server cannot be reached.`,
    rate_limited: t`Too many chart requests. ${retry}`,
    prices_unavailable: t`The server’s price source failed. ${retry}`,
  };
  return { message: messages[error.code] ?? wordApiError(error), canRetry: error.code !== 'offline' };
}
