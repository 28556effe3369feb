import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { z } from 'zod';
import { SegmentedControl, Touchable, cn, storeOrWarn } from '@/components';
import { definePreference, usePreference } from '@/storage/preferences';
import { CARD_STYLES, PALETTES } from './card/palettes';
import { CARD_SHAPES } from './card/shapes';

export const rememberedStyle = definePreference('card-style', z.enum(CARD_STYLES), 'dark');
export const rememberedShape = definePreference('card-shape', z.enum(CARD_SHAPES), 'square');

export function LookPicker() {
  const { t } = useLingui();
  const chosenStyle = usePreference(rememberedStyle);
  const styleNames = { dark: t`Dark`, light: t`Light`, brand: t`Brand` };
  return (
    <View className="flex-row items-center gap-3">
      <View role="radiogroup" aria-label={t`Style`} className="flex-row">
        {CARD_STYLES.map((style) => (
          <Touchable
            key={style}
            role="radio"
            aria-label={styleNames[style]}
            aria-checked={style === chosenStyle}
            onPress={() => storeOrWarn(() => rememberedStyle.set(style))}
            className="size-11 items-center justify-center rounded-full"
          >
            <View
              className={cn(
                'rounded-full border-2 p-0.5',
                style === chosenStyle ? 'border-accent' : 'border-transparent',
              )}
            >
              <View
                className="size-8 rounded-full border border-track"
                style={{ backgroundColor: PALETTES[style].ground[0] }}
              />
            </View>
          </Touchable>
        ))}
      </View>
      <SegmentedControl
        label={t`Shape`}
        size="small"
        className="flex-1"
        value={usePreference(rememberedShape)}
        onChange={(shape) => storeOrWarn(() => rememberedShape.set(shape))}
        options={[
          { value: 'square', label: '1:1', accessibilityLabel: t`Square, 1:1` },
          { value: 'portrait', label: '4:5', accessibilityLabel: t`Portrait, 4:5` },
          { value: 'story', label: '9:16', accessibilityLabel: t`Story, 9:16` },
        ]}
      />
    </View>
  );
}
