import { type LadderTemplate, withDefaultTemplate } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Chip, IconButton, Text, Touchable, confirm, storeOrWarn } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { savedTemplates } from '@/storage/saved-templates';
import { wordShape } from './shape-words';

export function SavedTemplateRow({ template, onApply }: { template: LadderTemplate; onApply: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const { name, shape, isDefault } = template;
  const toggleDefault = () =>
    storeOrWarn(() => savedTemplates.set(withDefaultTemplate(savedTemplates.get(), isDefault ? null : name)));
  const remove = async () => {
    if (!(await confirm({ title: t`Delete “${name}”?`, confirmLabel: t`Delete`, destructive: true }))) return;
    storeOrWarn(() => savedTemplates.set(savedTemplates.get().filter((saved) => saved.name !== name)));
  };
  return (
    <View className="flex-row items-center pl-1">
      <Touchable onPress={onApply} className="min-h-13 flex-1 justify-center gap-0.5 py-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="max-w-full">
            {name}
          </Text>
          {isDefault && <Chip label={t`Default`} tone="accent" />}
        </View>
        <Text variant="caption" tone="muted" tabular>
          {wordShape(shape, format)}
        </Text>
      </Touchable>
      <IconButton
        icon="star"
        variant={isDefault ? 'filled' : 'plain'}
        tone={isDefault ? 'accent' : 'muted'}
        label={isDefault ? t`Stop using ${name} as the default` : t`Make ${name} the default`}
        onPress={toggleDefault}
      />
      <IconButton icon="delete" variant="plain" tone="muted" label={t`Delete ${name}`} onPress={remove} />
    </View>
  );
}
