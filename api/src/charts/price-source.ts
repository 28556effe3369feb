import type { ServerContext } from '../context';
import type { Tables } from '../db/tables';
import { HOUR, MINUTE } from '../durations';
import { type SeriesKey, storeCloses } from './price-store';
import { PriceFileError, readPrices } from './read-prices';

type SourceAnswer = Tables['price_checks']['answer'];

/** What the source last said of a ticker, and when it will be asked again. */
export type SourceCheck = Pick<Tables['price_checks'], 'answer' | 'expires_at'>;

export const SOURCE_LIMITS = { bytes: 10_000_000, downloadsAtOnce: 16 };
const ASK_AGAIN_AFTER: Record<SourceAnswer, number> = {
  found: 6 * HOUR,
  unknown: 6 * HOUR,
  failed: MINUTE,
};
// Anyone can name a ticker, and it goes into the operator's URL: it must not be able to read as ".." there.
const MARKET_TICKER = /^[A-Z0-9^][A-Z0-9.\-_=^:/&]*$/;

async function download(url: string, signal: AbortSignal): Promise<string | null> {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    await response.body?.cancel();
    if (response.status === 404) return null;
    throw new PriceFileError(`It answered ${response.status}.`);
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > SOURCE_LIMITS.bytes)
      throw new PriceFileError(`Its answer is over ${SOURCE_LIMITS.bytes} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Keeps the stored closes fresh from the operator's CSV source, where there is one. */
export class PriceSource {
  private readonly underWay = new Map<string, Promise<SourceCheck>>();
  private readonly stopping = new AbortController();

  constructor(
    private readonly context: ServerContext,
    private readonly warn: (reason: string) => void,
  ) {}

  /** Asks the source unless it was asked lately. Concurrent calls share one download. Never rejects. */
  refresh(key: SeriesKey): Promise<SourceCheck> {
    const template = this.context.settings.priceUrls[key.assetClass];
    if (!template || !MARKET_TICKER.test(key.ticker) || key.ticker.includes('..'))
      return Promise.resolve(this.unremembered('unknown'));

    const name = `prices ${key.assetClass} ${key.ticker}`;
    let answer = this.underWay.get(name);
    if (!answer) {
      answer = this.askUnlessRecent(name, key, template)
        .catch(() => this.unremembered('failed'))
        .finally(() => this.underWay.delete(name));
      this.underWay.set(name, answer);
    }
    return answer;
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.underWay.values());
  }

  private unremembered(answer: SourceAnswer): SourceCheck {
    return { answer, expires_at: this.context.now() };
  }

  private async askUnlessRecent(name: string, key: SeriesKey, template: string): Promise<SourceCheck> {
    const { db, now } = this.context;
    const recent = await db
      .selectFrom('price_checks')
      .select(['answer', 'expires_at'])
      .where('key', '=', name)
      .where('expires_at', '>', now())
      .executeTakeFirst();
    if (recent) return recent;
    if (this.underWay.size > SOURCE_LIMITS.downloadsAtOnce) return this.unremembered('failed');

    const answer = await this.ask(key, template);
    if (this.stopping.signal.aborted) return this.unremembered(answer);
    const check = { answer, expires_at: now() + ASK_AGAIN_AFTER[answer] };
    await db
      .insertInto('price_checks')
      .values({ key: name, ...check })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(check))
      .execute();
    return check;
  }

  private async ask(key: SeriesKey, template: string): Promise<SourceAnswer> {
    const { db, now, settings } = this.context;
    const url = template
      .replaceAll('{ticker}', encodeURIComponent(key.ticker))
      .replaceAll('{ticker_lower}', encodeURIComponent(key.ticker.toLowerCase()));
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), settings.priceTimeoutMs);
    try {
      const text = await download(url, AbortSignal.any([timeout.signal, this.stopping.signal]));
      if (text === null) return 'unknown';
      await storeCloses(db, key, readPrices(text, { now: now() }).points);
      return 'found';
    } catch (error) {
      // Other errors' messages can quote the URL, and a cell can quote a reply that echoes it, key and all.
      if (error instanceof PriceFileError) this.warn(error.message.replace(/".*"/, 'a cell'));
      else this.warn(timeout.signal.aborted ? 'It took too long.' : 'It could not be reached.');
      return 'failed';
    } finally {
      clearTimeout(timer);
    }
  }
}
