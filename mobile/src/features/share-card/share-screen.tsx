import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { EmptyState, Screen, type ScreenScroll, goBack } from '@/components';
import { EyeButton } from '@/domain/mask/eye-button';
import { usePreference } from '@/storage/preferences';
import { CardPreview } from './card-preview';
import { ExportButtons } from './export-buttons';
import { LookPicker, rememberedShape, rememberedStyle } from './look-picker';
import { Reveals, type RevealsProps } from './reveals';
import { useCardImage } from './use-card-image';
import { Verdict } from './verdict';

/** The children are the toggles. */
export function ShareScreen({ children, ...reveals }: RevealsProps & { children: ReactNode }) {
  const { t } = useLingui();
  const cardStyle = usePreference(rememberedStyle);
  const shape = usePreference(rememberedShape);
  const drawing = { content: reveals.content, cardStyle, shape };
  const { cardRef, takeImage } = useCardImage(drawing);
  const scroll = useRef<ScreenScroll>(null);
  const footer = (
    <>
      <Verdict deductions={reveals.deductions} onPress={() => scroll.current?.scrollToEnd()} />
      <ExportButtons takeImage={takeImage} />
    </>
  );
  return (
    <Screen title={t`Share Card`} actions={<EyeButton />} footer={footer} scrollRef={scroll}>
      <CardPreview ref={cardRef} {...drawing} />
      <LookPicker />
      {children}
      <Reveals {...reveals} />
    </Screen>
  );
}

/** With no reason, the journal is still being read. */
export function NothingToShare({ reason }: { reason?: { title: string; message: string } }) {
  const { t } = useLingui();
  return (
    <Screen title={t`Share Card`}>
      {reason && (
        <EmptyState icon="image" {...reason} action={{ label: t`Go back`, onPress: () => goBack() }} />
      )}
    </Screen>
  );
}
