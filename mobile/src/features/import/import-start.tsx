import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Banner, Group, GroupRow } from '@/components';
import { PastImports } from './past-imports';

const SOURCES = [
  [
    'Interactive Brokers',
    msg`Performance & Reports › Statements › Activity, or a Flex query of trades, as CSV`,
  ],
  ['Schwab', msg`Accounts › Transaction History › Export`],
  ['thinkorswim', msg`Monitor › Account Statement › Export to file`],
  ['Fidelity', msg`Activity & Orders › Download`],
  ['Robinhood', msg`Account › Reports and statements › Reports`],
  ['Webull', msg`Account › Orders › Export`],
  ['Trading 212', msg`Menu › History › Export`],
  ['Coinbase', msg`Statements › Generate custom statement, as CSV`],
  ['Kraken', msg`Documents › Create export › Trades`],
  ['Binance', msg`Orders › Spot order › Trade History › Export`],
] as const;

export function ImportStart() {
  const { t } = useLingui();
  return (
    <>
      <Banner
        kind="neutral"
        icon="lock"
        message={t`Choose a broker’s CSV, your own spreadsheet or a backup. It is read on this device, and you see its trades before anything is stored.`}
      />
      <PastImports />
      <Group
        label={t`Where to find the file`}
        footnote={t`Any other table works too, with one row for each fill or for each trade.`}
      >
        {SOURCES.map(([name, path]) => (
          <GroupRow key={name} label={name} description={t(path)} />
        ))}
      </Group>
    </>
  );
}
