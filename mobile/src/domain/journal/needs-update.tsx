import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Banner, Group, GroupRow, Sheet } from '@/components';
import { openTrade } from '@/domain/trade/trade-row';
import { useJournalState } from '@/storage/journal-hooks';

const MOST_LISTED = 50;

/** Trades that a newer app wrote. They are in no list or figure, so this is the way to them. */
export function NeedsUpdate() {
  const { t } = useLingui();
  const trades = useJournalState((state) => state.needsUpdate);
  const [open, setOpen] = useState(false);
  if (trades.length === 0) return null;

  // Public ones lead, since withdrawing is all that can be done with them.
  const listed = [...trades].sort((a, b) => Number(b.isPublic) - Number(a.isPublic)).slice(0, MOST_LISTED);
  const unlisted = trades.length - listed.length;
  return (
    <>
      <Banner
        kind="info"
        icon="update"
        testID="needs-update"
        title={t`Update the app to see ${plural(trades.length, { one: '# trade', other: '# trades' })}`}
        message={t`A newer version wrote ${plural(trades.length, { one: 'it. It is', other: 'them. They are' })} safe, and left out of lists and figures until then.`}
        action={{ label: t`Show which`, onPress: () => setOpen(true) }}
      />
      <Sheet title={t`Update the app`} open={open} onClose={() => setOpen(false)}>
        <Group footnote={unlisted > 0 ? t`And ${unlisted} more.` : undefined}>
          {listed.map(({ id, ticker, isPublic }) => (
            <GroupRow
              key={id}
              label={ticker ?? t`Trade`}
              value={isPublic ? t`Public` : undefined}
              onPress={() => {
                setOpen(false);
                openTrade(id);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
