import type { Settings } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, SwitchRow, Tile, TileRow } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useSettings } from '@/storage/settings';
import { THEME_NAMES } from './theme-names';
import { tradesToImport, type ImportAnswers, type ImportOffer } from './use-import';

interface ImportQuestionProps {
  offer: ImportOffer;
  busy: boolean;
  onAccept: (answers: ImportAnswers) => Promise<void>;
  onDone: () => void;
}

/** What the file would add, and the two things that it does only if asked to. */
export function ImportQuestion({ offer, busy, onAccept, onDone }: ImportQuestionProps) {
  const { t } = useLingui();
  const format = useFormat();
  const current = useSettings();
  const [answers, setAnswers] = useState<ImportAnswers>({ replaceSettings: false, restoreDeleted: false });
  const { trades, settings, unreadableCount } = offer;
  const templateCount = offer.templates.length;

  const settingsDiffer = Object.entries(settings).some(
    ([name, value]) => current[name as keyof Settings] !== value,
  );
  const size = format.money(settings.accountSize, settings.currency);
  const risk = format.percent(settings.defaultRiskPct);
  const theme = t(THEME_NAMES[settings.theme ?? current.theme]);
  const deletedCount = trades.deleted.length;
  const changesAnything =
    answers.replaceSettings || templateCount > 0 || tradesToImport(offer, answers).length > 0;

  return (
    <>
      <TileRow>
        <Tile
          surface="fill"
          label={t`New trades`}
          value={format.count(trades.added.length)}
          testID="import-added"
        />
        <Tile
          surface="fill"
          label={t`Updated`}
          value={format.count(trades.updated.length)}
          testID="import-updated"
        />
        <Tile
          surface="fill"
          label={t`Unchanged`}
          value={format.count(trades.unchanged.length)}
          testID="import-unchanged"
        />
      </TileRow>
      {(settingsDiffer || deletedCount > 0) && (
        <View className="px-1">
          {settingsDiffer && (
            <SwitchRow
              label={t`Replace my Settings`}
              description={t`The file has account size ${size}, risk ${risk} and the ${theme} theme.`}
              disabled={busy}
              value={answers.replaceSettings}
              onChange={(replaceSettings) => setAnswers({ ...answers, replaceSettings })}
            />
          )}
          {deletedCount > 0 && (
            <SwitchRow
              label={t`Bring back ${plural(deletedCount, { one: '# deleted trade', other: '# deleted trades' })}`}
              description={t`In the file, but deleted from this journal.`}
              disabled={busy}
              value={answers.restoreDeleted}
              onChange={(restoreDeleted) => setAnswers({ ...answers, restoreDeleted })}
            />
          )}
        </View>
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
        icon={changesAnything ? 'lock' : 'check'}
        message={
          changesAnything
            ? t`Importing removes nothing, and makes no trade public.`
            : t`There is nothing new to add.`
        }
      />
      {changesAnything ? (
        <Button label={t`Import`} busy={busy} onPress={() => onAccept(answers)} />
      ) : (
        <Button variant="secondary" label={t`Done`} onPress={onDone} />
      )}
    </>
  );
}
