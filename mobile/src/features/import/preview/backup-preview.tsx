import { type Settings, isSameJson } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Banner, Card, SwitchRow } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useSettings } from '@/storage/settings';
import type { ImportFlow } from '../use-import';
import type { BackupOffer } from '../steps/backup-file';
import { RestoreSwitch } from './restore-switch';
import { TradeCounts } from './trade-counts';

export function changesSettings({ settings }: BackupOffer, current: Settings): boolean {
  return Object.entries(settings).some(
    ([name, value]) =>
      name !== 'accountSizeSetAt' &&
      value !== undefined &&
      !isSameJson(value, current[name as keyof Settings]),
  );
}

interface BackupPreviewProps {
  backup: BackupOffer;
  hasNews: boolean;
  flow: ImportFlow;
}

/** What a backup would add, and the two things that are the user's to choose. */
export function BackupPreview({ backup, hasNews, flow }: BackupPreviewProps) {
  const { t } = useLingui();
  const format = useFormat();
  const settingsDiffer = changesSettings(backup, useSettings());
  const { trades, settings, unreadableCount } = backup;
  const templateCount = backup.templates.length;
  const deletedCount = trades.deleted.length;
  const size = format.money(settings.accountSize, settings.currency);
  const risk = format.percent(settings.defaultRiskPct);
  return (
    <>
      <TradeCounts
        added={trades.added.length}
        updated={trades.updated.length}
        unchanged={trades.unchanged.length}
      />
      {(settingsDiffer || deletedCount > 0) && (
        <Card>
          {settingsDiffer && (
            <SwitchRow
              label={t`Replace my Settings`}
              description={t`The backup has account size ${size} and risk ${risk}, with its own fees and theme.`}
              value={backup.replacesSettings}
              onChange={(replacesSettings) => flow.answer({ replacesSettings })}
            />
          )}
          {deletedCount > 0 && (
            <RestoreSwitch
              count={deletedCount}
              value={backup.restoresDeleted}
              onChange={(restoresDeleted) => flow.answer({ restoresDeleted })}
            />
          )}
        </Card>
      )}
      {templateCount > 0 && (
        <Banner
          kind="neutral"
          icon="bookmark"
          message={t`Also adds ${plural(templateCount, { one: '# ladder template', other: '# ladder templates' })}.`}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          kind="warning"
          message={t`The file also holds ${plural(unreadableCount, { one: '# damaged trade', other: '# damaged trades' })}, which cannot be imported.`}
        />
      )}
      <Banner
        kind="neutral"
        icon={hasNews ? 'lock' : 'check'}
        message={
          hasNews ? t`Importing removes nothing, and makes no trade public.` : t`There is nothing new to add.`
        }
      />
    </>
  );
}
