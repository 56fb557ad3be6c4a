import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesProvider } from '@/providers/ServicesProvider';

import { createFakeServices, type FakeServices } from './fakeServices';

interface RenderAppOptions {
  services?: FakeServices;
  initialUrl?: string;
  isDisclaimerAccepted?: boolean;
}

async function mountApp(services: FakeServices, initialUrl: string) {
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }

  services.hideSplashScreen.mockClear();
  renderRouter('./src/app', { initialUrl, wrapper: Wrapper });
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
}

/**
 * Mounts the real routes and providers under fake timers, and resolves once the app has loaded.
 * `restartApp` mounts them again on the same storage.
 */
export async function renderApp({
  services = createFakeServices(),
  initialUrl = '/',
  isDisclaimerAccepted = true,
}: RenderAppOptions = {}) {
  if (isDisclaimerAccepted) {
    await services.keyValueStore.setItem('disclaimerAcceptedAt', new Date().toISOString());
  }
  await mountApp(services, initialUrl);

  async function restartApp(restartUrl = '/') {
    await screen.unmountAsync();
    await mountApp(services, restartUrl);
  }

  return { services, restartApp };
}

/** Sends the app to the background or brings it back, as the operating system does. */
export async function changeAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([event], index) => event === 'change' && !results[index]?.value.remove.mock.lastCall)
    .map(([, listener]) => listener);

  AppState.currentState = status;
  await act(async () => listeners.forEach((listener) => listener(status)));
}
