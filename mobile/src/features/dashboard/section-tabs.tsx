import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ScrollView, View } from 'react-native';
import { Text, Touchable, cn, useTextScale } from '@/components';

const SECTION_NAMES = {
  overview: msg`Overview`,
  setups: msg`Setups`,
  execution: msg`Execution`,
  calendar: msg`Calendar`,
  details: msg`Details`,
};
export type SectionName = keyof typeof SECTION_NAMES;

interface SectionTabsProps {
  value: SectionName;
  onChange: (section: SectionName) => void;
}

/** They share the width, and scroll where large text needs more. */
export function SectionTabs({ value, onChange }: SectionTabsProps) {
  const { t } = useLingui();
  const padding = useTextScale() > 1 ? 'px-2.5' : 'px-0.5';
  return (
    <View className="border-b border-line">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow px-2.5">
        <View role="tablist" aria-label={t`Sections`} className="grow flex-row">
          {(Object.keys(SECTION_NAMES) as SectionName[]).map((name) => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === value}
              testID={`section-${name}`}
              onPress={() => onChange(name)}
              className={cn('min-h-11 grow items-center justify-center', padding)}
            >
              <Text
                variant="caption"
                tone={name === value ? 'accent' : 'muted'}
                className="font-semibold tracking-tight"
              >
                {t(SECTION_NAMES[name])}
              </Text>
              <View
                className={cn(
                  'absolute inset-x-1 bottom-0 h-0.75 rounded-t-full',
                  name === value && 'bg-accent',
                )}
              />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
