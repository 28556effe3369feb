import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useHasSettled } from '../timing/use-has-settled';

/**
 * Browsers report a layout late, to the handler of an earlier render, and FlashList throws if the list has by
 * then shrunk past that row. This reports to the current one.
 */
function Cell({ index: _, onLayout, ...props }: ViewProps & { index: number }) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return <View onLayout={(event) => current.current?.(event)} {...props} />;
}

/** How far past each edge rows are drawn: as on phones, where browsers would draw twice as far for every filter. */
const DRAW_DISTANCE = 250;
/** Each batch of first rows costs a layout of the whole page, so the first batch fills the screen. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };
/** Otherwise a row added at the top would arrive out of sight. */
const STAY_AT_TOP = { disabled: true };

/** FlashList lays out every row that it is given, so a new list gets the rest once it is on screen. */
const FIRST_ROWS = 40;

interface LongListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** For a list that is scrolled to an earlier place at once. */
  startsWhole?: boolean;
}

/** Draws only the rows in view, and once its data has settled, those just out of it. */
export function LongList<Item>({ data, startsWhole, ...props }: LongListProps<Item>) {
  const isWhole = useHasSettled(Boolean(data?.length)) || startsWhole;
  return (
    <FlashList
      data={isWhole || !data || data.length <= FIRST_ROWS ? data : data.slice(0, FIRST_ROWS)}
      CellRendererComponent={Cell}
      drawDistance={useHasSettled(data) ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_BATCH}
      maintainVisibleContentPosition={STAY_AT_TOP}
      {...props}
    />
  );
}
