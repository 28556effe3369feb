import { MAX_REVIEW_LENGTH, MAX_THESIS_LENGTH, type Trade, annotate } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, Text, TextField } from '@/components';
import { SetupChips, TagChips } from '@/domain/labels/label-chips';
import { tagChange } from '@/domain/labels/tag-change';
import { wordTooLong } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import type { EditForm } from '../edits/edit-form';
import { useInlineEdits } from '../edits/use-inline-edits';
import { useRecord } from '../use-record';

/** The close note, or the reason for cancelling. */
export function EndingCard({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const isCancelled = trade.state === 'cancelled';
  const text = isCancelled ? trade.cancelReason : trade.closeNote;
  if (text === null) return null;
  return (
    <Card label={isCancelled ? t`Why you cancelled` : t`Why you closed`}>
      <Text selectable testID={isCancelled ? 'cancel-reason' : 'close-note'}>
        {text}
      </Text>
    </Card>
  );
}

interface NoteProps {
  trade: Trade;
  form: EditForm;
}

const NOTES = {
  thesis: { limit: MAX_THESIS_LENGTH, testID: 'trade-notes' },
  review: { limit: MAX_REVIEW_LENGTH, testID: 'trade-review' },
};

interface NoteFieldProps extends NoteProps {
  name: keyof typeof NOTES;
  label: string;
  hideLabel?: boolean;
  placeholder: string;
}

function NoteField({ trade, form, name, ...look }: NoteFieldProps) {
  const format = useFormat();
  const edits = useInlineEdits(trade, form);
  const { limit, testID } = NOTES[name];
  return (
    <form.Field name={name}>
      {({ state }) => {
        const value = state.value ?? trade[name] ?? '';
        return (
          <TextField
            multiline
            testID={testID}
            inputClassName="web:field-sizing-content"
            value={value}
            onChangeText={(text) => edits.type(name, text)}
            error={value.trim().length > limit ? wordTooLong(limit, format) : undefined}
            {...look}
          />
        );
      }}
    </form.Field>
  );
}

/** The thesis, which can be added to while the trade is active. */
export function NotesCard({ trade, form }: NoteProps) {
  const { t } = useLingui();
  if (trade.state !== 'active' && trade.thesis === '') return null;
  return (
    <Card label={t`Notes`}>
      {trade.state === 'active' ? (
        <NoteField
          hideLabel
          name="thesis"
          label={t`Notes`}
          placeholder={t`Your thesis, and what has changed since`}
          {...{ trade, form }}
        />
      ) : (
        <Text selectable>{trade.thesis}</Text>
      )}
    </Card>
  );
}

/** The setup and tags, which are stored as they are tapped, and the review note. */
export function ReviewCard({ trade, form }: NoteProps) {
  const { t } = useLingui();
  const { record } = useRecord(trade);
  return (
    <Card label={t`Review`} testID="review-card">
      <SetupChips saves="atOnce" value={trade.setup} onChange={(setup) => record(annotate({ setup }))} />
      <TagChips
        saves="atOnce"
        value={trade.tags}
        onChange={(tags) => record(annotate(tagChange(trade.tags, tags)))}
      />
      <NoteField
        name="review"
        label={t`Review note`}
        placeholder={t`What you would repeat, and what you would change`}
        {...{ trade, form }}
      />
    </Card>
  );
}
