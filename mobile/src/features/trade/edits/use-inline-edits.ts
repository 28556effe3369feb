import { type Trade, adjustTrade, annotate, undoAdjustment, unlessChanged } from '@journal/core';
import { t } from '@lingui/core/macro';
import { Keyboard } from 'react-native';
import { choose, confirmDiscard } from '@/components';
import { messageAt } from '@/domain/plan/field-problems';
import { askWhichToKeep } from '@/domain/trade/fill-questions';
import { wordRefusal } from '@/domain/trade/problem-words';
import { type Format, useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { type Announcement, useRecord } from '../use-record';
import { type Edited, type EditedField, type Seen, editDrafts, fieldsIn, seenIn, textOf } from './edit-draft';
import { type EditForm, readEdits } from './edit-form';

const QUOTED_LENGTH = 300;

function wordCurrent(field: EditedField, trade: Trade, format: Format): string {
  const price = (value: string | null) => format.price(value, trade.priceCurrency);
  const quoted = (text: string) =>
    `“${text.length > QUOTED_LENGTH ? `…${text.slice(-QUOTED_LENGTH)}` : text}”`;
  const stop = price(trade.stop);
  const targets = trade.targets
    .map((target) => `${price(target.price)} (${format.percent(target.weightPct)})`)
    .join(', ');
  const [thesis, review] = [quoted(trade.thesis), quoted(trade.review ?? '')];
  return {
    stop: t`The stop is now ${stop}.`,
    targets: t`The targets are now ${targets}.`,
    thesis: t`The notes now say ${thesis}`,
    review: t`The review now says ${review}`,
  }[field];
}

export type InlineEdits = ReturnType<typeof useInlineEdits>;

/** Types into the edit form, saves it and discards it. It reads the form on each call, and subscribes to nothing. */
export function useInlineEdits(trade: Trade, form: EditForm) {
  const format = useFormat();
  const { attempt } = useRecord(trade);
  const read = () => readEdits(form.state.values, trade, format);

  function keep(): void {
    const { failure: _, ...draft } = form.state.values;
    editDrafts.keep(trade.id, fieldsIn(draft).length > 0 ? draft : null, format.locale);
  }

  function type<Field extends EditedField>(field: Field, text: Edited[Field]): void {
    const { values } = form.state;
    const current = seenIn(trade);
    // A field that is typed back to what the trade says follows the trade again.
    const isBack = field !== 'targets' && text === textOf(current, trade, format)[field];
    if (values[field] === undefined) form.setFieldValue('seen', { ...values.seen, [field]: current[field] });
    if (values.failure) form.setFieldValue('failure', undefined);
    form.setFieldValue<EditedField>(field, isBack ? undefined : text);
    keep();
  }

  function drop(fields: readonly EditedField[]): void {
    Keyboard.dismiss();
    const dropped = Object.fromEntries(fields.map((field) => [field, undefined]));
    form.reset({ ...form.state.values, ...dropped, failure: undefined }, { keepDefaultValues: true });
    keep();
  }

  /** Typing that is stranded is dropped only from its own card. */
  const discard = () => drop(trade.state === 'active' ? fieldsIn(form.state.values) : ['review']);

  function fail(message: string): false {
    haptics.error();
    form.setFieldValue('failure', message);
    return false;
  }

  function announcementOf(changes: Edited, stop: string | undefined): Announcement {
    if (stop === undefined || fieldsIn(changes).length > 1) return { message: t`Changes saved` };
    const price = format.price(stop, trade.priceCurrency);
    return {
      message: t`Stop moved to ${price}`,
      undo: ({ added }) => (added.length > 0 ? undoAdjustment(added) : null),
    };
  }

  /** Whether it was saved, or else the fields that another device changed meanwhile. */
  async function attemptSave(overwrites: readonly EditedField[]): Promise<boolean | EditedField[]> {
    const { changes, adjustment, problems, isReviewTooLong } = read();
    if (problems.length > 0 || isReviewTooLong) {
      const isIn = (place: 'stop' | 'thesis') => messageAt(problems, place) !== undefined;
      const part = isIn('stop')
        ? t`the stop`
        : isIn('thesis')
          ? t`the notes`
          : isReviewTooLong
            ? t`the review`
            : t`the targets`;
      return fail(t`Not saved. Check ${part}.`);
    }
    const { review, ...seen }: Seen = Object.fromEntries(
      fieldsIn(changes).map((field) => [
        field,
        overwrites.includes(field) ? undefined : form.state.values.seen?.[field],
      ]),
    );
    const [first, ...rest] = [
      ...(changes.review === undefined
        ? []
        : [unlessChanged({ review }, annotate({ review: changes.review }))]),
      ...(adjustment ? [unlessChanged(seen, adjustTrade(adjustment))] : []),
    ];
    if (!first) {
      discard();
      return true;
    }
    const result = await attempt([first, ...rest], announcementOf(changes, adjustment?.stop));
    if (result.ok) {
      discard();
      return true;
    }
    const { refusal } = result;
    return refusal.code === 'changedMeanwhile'
      ? (refusal.fields as EditedField[])
      : fail(wordRefusal(refusal, trade, format));
  }

  async function save(): Promise<boolean> {
    const overwrites: EditedField[] = [];
    let outcome = await attemptSave(overwrites);
    while (Array.isArray(outcome)) {
      const answer = await askWhichToKeep(
        outcome.map((field) => wordCurrent(field, trade, format)).join('\n'),
      );
      if (answer === null) return false;
      if (answer === 'theirs') drop(outcome);
      overwrites.push(...outcome);
      outcome = await attemptSave(overwrites);
    }
    return outcome;
  }

  /** Asks what to do with the typing. False if it is still there. */
  async function settle(): Promise<boolean> {
    const answer = await choose({
      title: t`Save your changes first?`,
      message: t`What you typed is not part of the trade yet.`,
      choices: [
        { value: 'save', label: t`Save` },
        { value: 'discard', label: t`Discard`, variant: 'dangerTinted' },
      ],
      cancelLabel: t`Keep editing`,
    });
    if (answer === 'discard') discard();
    return answer === 'save' ? save() : answer === 'discard';
  }

  return {
    isDirty: () => read().isDirty,
    type,
    drop,
    discard,
    settle,
    save,
    editTargets: () => type('targets', textOf(seenIn(trade), trade, format).targets),
    askToDiscard: async () => {
      if (!read().isDirty || (await confirmDiscard())) discard();
    },
  };
}
