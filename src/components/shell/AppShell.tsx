import { type PropsWithChildren, useEffect } from 'react';

import { useQuickCalcSync } from '@/hooks/useQuickCalc';
import { useStartup } from '@/hooks/useStartup';
import { useWorksiteDisplay } from '@/hooks/useWorksiteDisplay';
import { describeOpenError } from '@/lib/messages/describeStorageError';
import { AppDataProvider } from '@/providers/AppDataProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { MarkingResume } from '../marking/MarkingResume';
import { DisclaimerSheet } from './DisclaimerSheet';
import { ErrorScreen } from './ErrorScreen';
import { RenderErrorBoundary } from './RenderErrorBoundary';

/** Keeps the splash screen up until the app can run, then shows its children or the error. */
export function AppShell({ children }: PropsWithChildren) {
  const { SystemBars, hideSplashScreen } = useServices();
  const { colors, barContentStyle } = useTheme();
  const startup = useStartup();
  const isLoading = startup.status === 'loading';
  useWorksiteDisplay();

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading, hideSplashScreen]);

  return (
    <>
      <SystemBars contentStyle={barContentStyle} backgroundColor={colors.background} />
      {startup.status === 'error' && (
        <ErrorScreen {...describeOpenError(startup.error)} onRetry={startup.retry} />
      )}
      {startup.status === 'ready' && (
        <AppDataProvider data={startup.data}>
          <RenderErrorBoundary>
            {children}
            <DisclaimerSheet />
            <QuickCalcSync />
            <MarkingResume />
          </RenderErrorBoundary>
        </AppDataProvider>
      )}
    </>
  );
}

function QuickCalcSync() {
  useQuickCalcSync();
  return null;
}
