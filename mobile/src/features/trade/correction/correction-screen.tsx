import type { Trade, TradeLog } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { View } from 'react-native';
import { Button, Card, FieldError, Screen, Text, TextField, ValueLine, toneOf } from '@/components';
import { textProps } from '@/domain/trade/form-reader';
import { TickerField } from '@/domain/trade/instrument-fields';
import { wordResult } from '@/domain/trade/phrases';
import { useFormat } from '@/i18n/use-format';
import { newId } from '@/platform/new-id';
import { useTrade } from '@/storage/journal-hooks';
import { UnopenedTrade } from '../unopened-trade';
import { blankFill } from './correction-values';
import { FillCard } from './fill-card';
import { SplitCard } from './split-card';
import { type Correction, useCorrection } from './use-correction';

function CorrectionFooter({ correction }: { correction: Correction }) {
  const { t } = useLingui();
  const format = useFormat();
  const { form, trade, after, isDirty, wasSubmitted, failure } = correction;
  const pnl = after?.realizedPnl ?? null;
  const was = format.signedMoney(trade.realizedPnl, trade.currency);
  const message = failure ?? (wasSubmitted && !after ? t`Not saved. Check the marked fields.` : null);
  return (
    <>
      {message ? (
        <FieldError testID="correct-failure">{message}</FieldError>
      ) : (
        <ValueLine
          label={pnl === trade.realizedPnl ? t`P&L` : t`P&L, was ${was}`}
          value={wordResult(after, format)}
          tone={toneOf(pnl)}
          testID="correct-result"
        />
      )}
      <Button
        label={t`Save correction`}
        testID="save-correction"
        disabled={!isDirty}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
}

function CorrectionForm({ trade, log }: { trade: Trade; log: TradeLog }) {
  const { t } = useLingui();
  const format = useFormat();
  const correction = useCorrection(trade, log);
  const { form, values, errors, wasSubmitted } = correction;
  const add = (adds: boolean) => form.pushFieldValue('fills', blankFill(newId(), adds, trade, format));
  return (
    <Screen
      title={t`Correct a mistake`}
      testID="correction-screen"
      footer={<CorrectionFooter correction={correction} />}
    >
      <Text variant="caption" tone="muted" className="px-1">
        {trade.splits.length > 0
          ? t`The trade stays closed, and keeps what it held before. Each fill is as it was traded, before any later split.`
          : t`The trade stays closed, and keeps what it held before.`}
      </Text>
      {/* A form field keeps the name that it was mounted with, so a card is replaced when its place changes. */}
      {values.fills.map(({ key }, index) => (
        <FillCard key={`${index} ${key}`} correction={correction} index={index} />
      ))}
      {values.splits.map(({ id }, index) => (
        <SplitCard key={`${index} ${id}`} correction={correction} index={index} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="tinted"
          icon="add"
          className="max-w-full grow px-3"
          label={t`Add entry`}
          onPress={() => add(true)}
        />
        <Button
          size="small"
          variant="tinted"
          icon="add"
          className="max-w-full grow px-3"
          label={t`Add exit`}
          onPress={() => add(false)}
        />
      </View>
      <Card>
        <form.Field name="ticker">
          {(field) => (
            <TickerField testID="correct-ticker" {...textProps(field, errors.ticker, wasSubmitted)} />
          )}
        </form.Field>
        <form.Field name="closeNote">
          {(field) => (
            <TextField
              multiline
              label={t`Why did you close?`}
              testID="correct-note"
              {...textProps(field, errors.closeNote, wasSubmitted)}
            />
          )}
        </form.Field>
      </Card>
    </Screen>
  );
}

/** Mends a closed trade's fills, splits, dates, ticker and note, all at once. */
export function CorrectionScreen({ id }: { id: string }) {
  const view = useTrade(id);
  if (view.status !== 'ready') return <UnopenedTrade id={id} view={view} />;
  if (view.trade.state !== 'closed') return <Redirect href={{ pathname: '/trade/[id]', params: { id } }} />;
  return <CorrectionForm trade={view.trade} log={view.log} />;
}
