import {
  activate,
  adjustTrade,
  applyCommand,
  emptyLog,
  markHit,
  publish,
  savePlan,
  type Command,
  type Plan,
  type TradeLog,
} from '@journal/core';
import { createAccount, readAccount } from '../account/accounts';
import type { ServerContext } from '../context';
import { HOUR } from '../durations';
import { push } from '../sync/push';

interface Sample extends Pick<Plan, 'ticker' | 'assetClass' | 'direction' | 'entry' | 'stop'> {
  /** Price and weight. */
  targets: [string, string][];
  /** What has happened to the plan since. */
  steps?: Command[];
}

const hit = (index: number, note?: string): Command => markHit(`target-${index}`, { note });

// The tickers are made up, so that no sample can be read as a view on a real market.
const SAMPLES: Record<string, Sample[]> = {
  sample_stocks: [
    {
      ticker: 'DEMO',
      assetClass: 'stock',
      direction: 'long',
      entry: '50',
      stop: '48',
      targets: [
        ['54', '60'],
        ['58', '40'],
      ],
    },
    {
      ticker: 'SAMPLE',
      assetClass: 'stock',
      direction: 'long',
      entry: '182.5',
      stop: '176',
      targets: [
        ['192', '50'],
        ['201', '30'],
        ['215', '20'],
      ],
      steps: [activate(), hit(0), adjustTrade({ stop: '184' })],
    },
  ],
  sample_crypto: [
    {
      ticker: 'DEMOCOIN',
      assetClass: 'crypto',
      direction: 'long',
      entry: '2450',
      stop: '2310',
      targets: [
        ['2730', '50'],
        ['3010', '50'],
      ],
      steps: [activate()],
    },
    {
      ticker: 'TINYDEMO',
      assetClass: 'crypto',
      direction: 'long',
      entry: '0.00001234',
      stop: '0.000011',
      targets: [['0.000016', '100']],
    },
  ],
  sample_shorts: [
    {
      ticker: 'EXAMPLE',
      assetClass: 'stock',
      direction: 'short',
      entry: '80',
      stop: '84',
      targets: [
        ['76', '40'],
        ['72', '60'],
      ],
    },
    {
      ticker: 'DEMO.B',
      assetClass: 'stock',
      direction: 'short',
      entry: '31.2',
      stop: '32.4',
      targets: [['28.8', '100']],
      steps: [activate(), hit(0, 'Reached the target')],
    },
  ],
};

/** Fills the demo's Feed, by the same path as a real trader's sync. */
export async function addSampleTraders({ db, now }: ServerContext): Promise<void> {
  for (const [place, [handle, samples]] of Object.entries(SAMPLES).entries()) {
    const userId = await createAccount({ db, now }, { id: handle, handle });
    const { epoch } = await readAccount(db, userId);
    for (const [index, sample] of samples.entries()) {
      const time = now() - (1 + 5 * place + 26 * index) * HOUR;
      await push({ db, now: () => time }, userId, { epoch, trades: [sampleLog(sample, epoch, time)] });
    }
  }
}

function sampleLog({ steps = [], targets, ...levels }: Sample, epoch: string, time: number): TradeLog {
  const plan = {
    ...levels,
    targets: targets.map(([price, weightPct], index) => ({ id: `target-${index}`, price, weightPct })),
    accountSize: '10000',
    currency: 'USD',
    riskPct: '1',
    thesis: '',
  };
  let count = 0;
  const context = { now: new Date(time).toISOString(), newId: () => `record-${count++}` };
  return [savePlan(plan), ...steps, publish(epoch)].reduce(
    (log, command) => {
      const result = applyCommand(log, command, context);
      if (!result.ok) throw new Error(`The sample ${plan.ticker} was refused: ${result.refusal.code}`);
      return result.log;
    },
    emptyLog(`sample-${plan.ticker}`),
  );
}
