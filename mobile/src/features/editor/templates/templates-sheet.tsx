import {
  type LadderShape,
  MAX_TEMPLATES,
  MAX_TEMPLATE_NAME_LENGTH,
  ladderShapeOf,
  templateProblem,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Sheet, TextField, storeOrWarn, useSheetTyping } from '@/components';
import { givenTarget } from '@/domain/ladder/typed-target';
import { useFormat } from '@/i18n/use-format';
import { usePreference } from '@/storage/preferences';
import { savedTemplates } from '@/storage/saved-templates';
import { useFollowing } from '../form/following';
import { SavedTemplateRow } from './saved-template-row';
import { wordShape } from './shape-words';

function NewTemplate({ shape }: { shape: LadderShape }) {
  const { t } = useLingui();
  const format = useFormat();
  const messages = {
    nameRequired: t`Enter a name`,
    nameTooLong: t`Use at most ${MAX_TEMPLATE_NAME_LENGTH} characters`,
    nameTaken: t`You already have a template with this name`,
    tooManyTemplates: t`You can keep ${MAX_TEMPLATES} templates. Delete one first`,
  };
  const form = useForm({
    defaultValues: { name: '' },
    onSubmit: async ({ value, formApi }) => {
      const template = { name: value.name.trim(), shape, isDefault: false };
      if (await storeOrWarn(() => savedTemplates.set([...savedTemplates.get(), template]))) formApi.reset();
    },
  });
  useSheetTyping(useStore(form.store, (state) => !state.isDefaultValue));
  const submit = () => form.handleSubmit();
  return (
    <View className="gap-3">
      <form.Field
        name="name"
        validators={{ onSubmit: ({ value }) => templateProblem(savedTemplates.get(), value) ?? undefined }}
      >
        {({ state, handleChange }) => (
          <TextField
            label={t`Save these targets as`}
            placeholder={t`Name`}
            testID="template-name"
            hint={wordShape(shape, format)}
            error={state.meta.errors[0] && messages[state.meta.errors[0]]}
            value={state.value}
            onChangeText={handleChange}
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <Button variant="tinted" label={t`Save template`} testID="save-template" onPress={submit} />
    </View>
  );
}

/** Saves the plan's own targets, or says what stands in the way. */
function CurrentTargets() {
  const { t } = useLingui();
  const { locale } = useFormat();
  const { values, levels } = useFollowing().reading;
  const shape = ladderShapeOf(
    values.targets.map((target) => givenTarget(target, locale)),
    levels,
  );
  if (typeof shape !== 'string') return <NewTemplate shape={shape} />;
  const reasons = {
    needsLevels: t`To save these targets, give them in R, or fill in a valid entry and stop.`,
    targetInvalid: t`To save these targets, give each a price or an R on the profit side of the entry.`,
    weightsInvalid: t`To save these targets, give each a weight of up to two decimals. They must total 100%.`,
  };
  return <Banner kind="neutral" testID="template-blocked" message={reasons[shape]} />;
}

/** Opens the user's templates: to use, make the default, delete or add to. */
export function TemplatesButton({ onApply }: { onApply: (shape: LadderShape) => void }) {
  const { t } = useLingui();
  const saved = usePreference(savedTemplates);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        size="small"
        className="-mx-3 px-3"
        label={t`Templates`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t`Your templates`}
        intro={t`Targets in R and weight, which fit any entry and stop. New plans start from the starred one.`}
      >
        {saved.length > 0 && (
          <View>
            {saved.map((template) => (
              <SavedTemplateRow
                key={template.name}
                template={template}
                onApply={() => {
                  onApply(template.shape);
                  setOpen(false);
                }}
              />
            ))}
          </View>
        )}
        <CurrentTargets />
      </Sheet>
    </>
  );
}
