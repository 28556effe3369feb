import { useLingui } from '@lingui/react/macro';
import { Group, GroupRow } from '@/components';
import { openTrade } from '@/domain/trade/trade-row';
import { useFormat } from '@/i18n/use-format';
import { useJournalState } from '@/storage/journal-hooks';

/** More would bury the plans. Public ones come first, and are always listed, so that each can be withdrawn. */
const PRIVATE_SHOWN = 3;

/** The trades that a newer version of the app changed, which this one cannot read. */
export function NeedsUpdate() {
  const { t } = useLingui();
  const format = useFormat();
  const trades = useJournalState((state) => state.needsUpdate);
  if (trades.length === 0) return null;
  const shown = [
    ...trades.filter(({ isPublic }) => isPublic),
    ...trades.filter(({ isPublic }) => !isPublic).slice(0, PRIVATE_SHOWN),
  ];
  const others = format.count(trades.length - shown.length);
  return (
    <Group
      footnote={
        shown.length < trades.length
          ? t`These and ${others} more were changed by a newer version. They count in no figure until you update.`
          : t`Changed by a newer version, so read-only and in no figure until you update.`
      }
    >
      {shown.map(({ id, ticker }) => (
        <GroupRow
          key={id}
          icon="update"
          testID="needs-update"
          label={ticker ?? t`Trade`}
          value={t`Update the app`}
          onPress={() => openTrade(id)}
        />
      ))}
    </Group>
  );
}
