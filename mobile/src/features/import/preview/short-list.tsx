import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, LongList, Sheet, Text } from '@/components';
import { useFormat } from '@/i18n/use-format';

interface ListProps<Item> {
  title: string;
  note?: string;
  items: readonly Item[];
  render: (item: Item) => ReactElement;
}

/** A list of any length. */
export function ListSheet<Item>({
  title,
  note,
  items,
  render,
  ...sheet
}: ListProps<Item> & { open: boolean; onClose: () => void }) {
  return (
    <Sheet title={title} scroll={false} {...sheet}>
      <LongList
        data={items}
        extraData={render}
        tabIndex={0}
        ListHeaderComponent={
          note ? (
            <Text variant="caption" tone="muted" className="px-5 pb-2">
              {note}
            </Text>
          ) : null
        }
        renderItem={({ item }) => <View className="px-5 py-1.5">{render(item)}</View>}
      />
    </Sheet>
  );
}

/** A card with a list's first few items, and a way to the rest. */
export function ShortList<Item>({
  shown = 3,
  testID,
  ...list
}: ListProps<Item> & { shown?: number; testID?: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { title, note, items, render } = list;
  if (items.length === 0) return null;
  const count = format.count(items.length);
  return (
    <Card label={title} testID={testID}>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
      {items.slice(0, shown).map((item, at) => (
        <Fragment key={at}>{render(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button size="small" variant="plain" label={t`Show all ${count}`} onPress={() => setOpen(true)} />
      )}
      <ListSheet {...list} open={open} onClose={() => setOpen(false)} />
    </Card>
  );
}
