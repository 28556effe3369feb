import {
  type LadderShape,
  MAX_TEMPLATES,
  MAX_TEMPLATE_NAME_LENGTH,
  type TemplateProblem,
  templateProblem,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Sheet, TextField, storeOrWarn } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { usePreference } from '@/storage/preferences';
import { SavedTemplateRow } from './saved-template-row';
import { savedTemplates } from '@/storage/saved-templates';
import { wordShape } from './shape-words';

function NewTemplate({ shape }: { shape: LadderShape }) {
  const { t } = useLingui();
  const format = useFormat();
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<TemplateProblem | null>(null);
  const messages = {
    nameRequired: t`Enter a name`,
    nameTooLong: t`Use at most ${MAX_TEMPLATE_NAME_LENGTH} characters`,
    nameTaken: t`You already have a template with this name`,
    tooManyTemplates: t`You can keep ${MAX_TEMPLATES} templates. Delete one first`,
  };
  const save = () => {
    const saved = savedTemplates.get();
    const found = templateProblem(saved, name);
    setProblem(found);
    const template = { name: name.trim(), shape, isDefault: false };
    if (!found && storeOrWarn(() => savedTemplates.set([...saved, template]))) setName('');
  };
  return (
    <View className="gap-3">
      <TextField
        label={t`Save these targets as`}
        placeholder={t`Name`}
        testID="template-name"
        hint={wordShape(shape, format)}
        error={problem && messages[problem]}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setProblem(null);
        }}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button variant="tinted" label={t`Save template`} testID="save-template" onPress={save} />
    </View>
  );
}

interface TemplatesButtonProps {
  /** The plan's own shape, while it is valid. */
  current: LadderShape | null;
  onApply: (shape: LadderShape) => void;
}

/** Opens the user's templates: to use, make the default, delete or add to. */
export function TemplatesButton({ current, onApply }: TemplatesButtonProps) {
  const { t } = useLingui();
  const saved = usePreference(savedTemplates);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        size="small"
        className="px-3"
        label={t`Templates`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t`Your templates`}
        subtitle={t`Targets in R and weight, which fit any entry and stop. New plans start from the starred one.`}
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
        {current ? (
          <NewTemplate shape={current} />
        ) : (
          <Banner
            kind="neutral"
            message={t`Fill in the entry, the stop and the targets to save them as a template.`}
          />
        )}
      </Sheet>
    </>
  );
}
