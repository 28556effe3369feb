import { I18nProvider } from '@lingui/react';
import { PortalHost } from '@rn-primitives/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '@/i18n/setup';
import { OverlayHost } from '../overlays/overlay-host';
import { AppTheme } from '../theme/app-theme';

/** All that the kit needs around it. Wide windows get a centred column. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nProvider i18n={i18n}>
            <AppTheme>
              <View className="flex-1 bg-page">
                <View className="w-full max-w-column flex-1 self-center">{children}</View>
                <PortalHost />
                <OverlayHost />
              </View>
            </AppTheme>
          </I18nProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
