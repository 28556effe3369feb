import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A `CellRendererComponent` for every FlashList. Browsers report a layout late, to the handler of an earlier
 * render, and FlashList throws if the list has by then shrunk past that row. This reports to the current one.
 */
export function ListCell({ index: _, onLayout, ...props }: ViewProps & { index: number }) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return <View onLayout={(event) => current.current?.(event)} {...props} />;
}
