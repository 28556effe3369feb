import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A screen's ground. In a browser it is set apart, so that a change within it lays out nothing around it. */
export function Page({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <View testID={testID} className="flex-1 bg-page web:absolute web:inset-0 web:contain-strict">
      {children}
    </View>
  );
}
