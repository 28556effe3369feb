import type { Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, Text, TextField } from '@/components';
import type { InlineEdits } from '../edits/use-inline-edits';

export function CloseNoteCard({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  if (trade.closeNote === null) return null;
  return (
    <Card label={t`Why you closed`}>
      <Text selectable testID="close-note">
        {trade.closeNote}
      </Text>
    </Card>
  );
}

/** The thesis, which can be added to while the trade is active. */
export function NotesCard({ trade, edits }: { trade: Trade; edits: InlineEdits }) {
  const { t } = useLingui();
  if (trade.state !== 'active' && trade.thesis === '') return null;
  return (
    <Card label={t`Notes`}>
      {trade.state === 'active' ? (
        <TextField
          hideLabel
          multiline
          label={t`Notes`}
          placeholder={t`Your thesis, and what has changed since`}
          testID="trade-notes"
          inputClassName="web:field-sizing-content"
          value={edits.thesis}
          onChangeText={(thesis) => edits.change({ thesis })}
          error={edits.errors.thesis}
        />
      ) : (
        <Text selectable>{trade.thesis}</Text>
      )}
    </Card>
  );
}
