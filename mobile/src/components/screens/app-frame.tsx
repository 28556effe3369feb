import { I18nProvider } from '@lingui/react';
import { PortalHost } from '@rn-primitives/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '@/i18n/setup';
import { GestureRoot } from '@/platform/gesture-root';
import { KeyboardProvider } from '@/platform/keyboard';
import { DialogHost } from '../overlays/dialog';
import { FallbackToastDock } from '../overlays/toast';
import { AppTheme } from '../theme/app-theme';

/** All that the kit needs around it. Wide windows get a centred column. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nProvider i18n={i18n}>
            <AppTheme>
              <View className="flex-1 bg-page">
                <View className="w-full max-w-column flex-1 self-center">
                  {children}
                  <FallbackToastDock />
                </View>
                <PortalHost />
                <DialogHost />
              </View>
            </AppTheme>
          </I18nProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
