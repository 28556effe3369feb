import { t } from '@lingui/core/macro';
import { hasCode } from '@/api/api-error';

/** Why there is no chart, or no newer one. */
export function wordChartProblem(error: unknown, ticker: string): string {
  if (hasCode(error, 'offline')) return t`Chart unavailable offline`;
  if (hasCode(error, 'not_found'))
    return t`No prices found for ${ticker}. Check the ticker and its asset class.`;
  if (hasCode(error, 'no_prices')) return t`This server has no prices loaded and no price source set.`;
  if (hasCode(error, 'rate_limited')) return t`Too many chart requests. Try again in a minute.`;
  if (hasCode(error, 'unreachable')) return t`The server cannot be reached.`;
  return t`The server cannot get prices right now.`;
}
