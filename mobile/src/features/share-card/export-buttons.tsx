import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import { Banner, Button, toast, type BannerProps } from '@/components';
import { fileSharing } from '@/platform/file-sharing';
import { imageSaving } from '@/platform/image-saving';
import type { OutgoingFile } from '@/platform/outgoing-file';

type Problem = Pick<BannerProps, 'message' | 'action'>;

export function ExportButtons({ takeImage }: { takeImage: () => Promise<OutgoingFile | null> }) {
  const { t } = useLingui();
  const [problem, setProblem] = useState<Problem | null>(null);
  const [working, setWorking] = useState<'share' | 'save' | null>(null);
  useEffect(() => fileSharing.cleanUp, []);

  async function deliver(send: (image: OutgoingFile) => Promise<string>) {
    const image = await takeImage();
    const outcome = image && (await send(image));
    if (outcome === 'saved') toast(t`Saved to your photos`);
    if (outcome === 'downloaded') toast(t`Image downloaded`);
  }

  async function save() {
    const permission = await imageSaving.askPermission();
    if (permission === 'granted') return deliver(imageSaving.save);
    setProblem(
      permission === 'refused'
        ? {
            message: t`Saving needs permission to add to your photos. Tap Save image and allow it, or use Share.`,
          }
        : {
            message: t`This app may not add to your photos. Allow it in Settings, or use Share.`,
            action: { label: t`Open Settings`, onPress: () => Linking.openSettings() },
          },
    );
  }

  function attempt(kind: 'share' | 'save', work: () => Promise<void>, message: string) {
    setProblem(null);
    setWorking(kind);
    return work()
      .catch(() => setProblem({ message }))
      .finally(() => setWorking(null));
  }

  return (
    <>
      {problem && <Banner kind="error" testID="export-problem" {...problem} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t`Save image`}
          icon="save"
          variant="secondary"
          className="max-w-full grow px-3"
          disabled={working === 'share'}
          onPress={() => attempt('save', save, t`Could not save the image. Free some storage and try again.`)}
        />
        <Button
          label={t`Share`}
          icon="share"
          className="grow px-3"
          disabled={working === 'save'}
          onPress={() =>
            attempt(
              'share',
              () => deliver(fileSharing.share),
              t`Could not share the image. Try again, or use Save image.`,
            )
          }
        />
      </View>
    </>
  );
}
