import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppNavigator } from '@/components/shell/AppNavigator';
import { AppShell } from '@/components/shell/AppShell';
import { DatabaseProvider } from '@/providers/DatabaseProvider';
import { DialogProvider } from '@/providers/DialogProvider';
import { QueryProvider } from '@/providers/QueryProvider';
import { QuickCalcProvider } from '@/providers/QuickCalcProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { WorksiteProvider } from '@/providers/WorksiteProvider';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <DatabaseProvider>
            <WorksiteProvider>
              <ThemeProvider>
                <DialogProvider>
                  <QuickCalcProvider>
                    <AppShell>
                      <AppNavigator />
                    </AppShell>
                  </QuickCalcProvider>
                </DialogProvider>
              </ThemeProvider>
            </WorksiteProvider>
          </DatabaseProvider>
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
