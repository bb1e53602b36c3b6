import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../../src/App';
import { MINUTE_MS } from '../../src/shared/utils/time';
import { createTestServices, type TestServices } from './testServices';

export const ACCEPT_LABEL =
  'I am a licensed healthcare provider and understand';
export const START_TIME = new Date('2027-01-11T03:12:00-05:00');
export const HOUR_MS = 60 * MINUTE_MS;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

// Importing this module puts each test of the file on a fake clock, at START_TIME.
beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs the timers and promises that fall due within `durationMs`. */
export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets pending promises and storage writes finish. */
export const flushUpdates = () => advanceTime(20);

/** Sets the device clock forward or back, as a suspended app sees it, then lets the screen tick. */
export const moveClock = async (offsetMs: number) => {
  const tickMs = 250;
  jest.setSystemTime(Date.now() + offsetMs - tickMs);
  await advanceTime(tickMs);
};

export const setAppState = async (status: AppStateStatus) => {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach(listener => listener(status)));
  await flushUpdates();
};

export const queryButton = (name: string | RegExp) =>
  screen.queryByRole('button', { name });

export const pressButton = async (name: string | RegExp) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
};

export const renderApp = async (services = createTestServices()) => {
  render(<App services={services} />);
  await flushUpdates();
  return services;
};

/** Renders the app and accepts the disclaimer. */
export const renderHome = async (services = createTestServices()) => {
  await renderApp(services);
  await pressButton(ACCEPT_LABEL);
  return services;
};

/** Kills the app, lets `elapsedMs` pass, and launches it on the same storage. */
export const restartApp = async (services: TestServices, elapsedMs = 0) => {
  screen.unmount();
  jest.setSystemTime(Date.now() + elapsedMs);
  await renderApp(services);
};

export const setConnected = async (
  services: TestServices,
  isConnected: boolean,
) => {
  act(() => services.setConnected(isConnected));
  await flushUpdates();
};
