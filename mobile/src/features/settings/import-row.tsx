import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Banner, Button, GroupRow, Sheet, Text, toast } from '@/components';
import { ImportQuestion } from './import-question';
import { wordImportProblem } from './import-problem';
import { tradesToImport, useImport, type ImportAnswers, type ImportOffer } from './use-import';

function Progress({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="gap-2 px-1 py-2"
    >
      <Text tone="muted">{label}</Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-fill">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

export function ImportRow() {
  const { t } = useLingui();
  const { open, fileName, step, pick, accept, leave } = useImport();

  const onAccept = async (offer: ImportOffer, answers: ImportAnswers) => {
    if (!(await accept(offer, answers))) return;
    const count = tradesToImport(offer, answers).length;
    toast(
      count > 0 ? t`Imported ${plural(count, { one: '# trade', other: '# trades' })}` : t`Settings replaced`,
    );
  };
  return (
    <>
      <GroupRow icon="upload" label={t`Import JSON`} onPress={pick} />
      <Sheet open={open} onClose={leave} title={t`Import JSON`} subtitle={fileName} testID="import-sheet">
        {step.name === 'reading' && <Progress label={t`Checking the file…`} share={step.share} />}
        {step.name === 'storing' && <Progress label={t`Importing…`} share={step.share} />}
        {step.name === 'refused' && (
          <>
            <Banner
              kind="error"
              testID="import-problem"
              title={t`Nothing was imported`}
              message={wordImportProblem(step.error)}
            />
            <Button variant="secondary" label={t`Choose another file`} onPress={pick} />
          </>
        )}
        {step.name === 'failed' && (
          <Banner
            kind="error"
            testID="import-problem"
            title={t`The import stopped part-way`}
            message={t`The device could not store it all. Free some storage and import again to add the rest.`}
          />
        )}
        {'offer' in step && (
          <ImportQuestion
            offer={step.offer}
            busy={step.name === 'storing'}
            onAccept={(answers) => onAccept(step.offer, answers)}
            onDone={leave}
          />
        )}
      </Sheet>
    </>
  );
}
