/** Renders and drives the real routes in app/. */
import { resolve } from 'node:path';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { ExpoRoot, usePathname } from 'expo-router';
import { Linking, Platform, View } from 'react-native';
import { ServicesContext } from '../../../src/hooks/useServices';
import { advanceTime } from './app';

/** Advances the fake timers inside `act`, so that the resulting renders are flushed. */
export const flushUpdates = (durationMs) => act(() => advanceTime(durationMs));

const PathnameProbe = () => <View testID="pathname" nativeID={usePathname()} />;

export const getCurrentPathname = () =>
  screen.getByTestId('pathname', { includeHiddenElements: true }).props.nativeID;

/** Avoids `renderRouter`, which reinstalls the fake timers and so drops those of the services. */
export async function renderRoute(services, location) {
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext(resolve('app'))} location={location} />
      <PathnameProbe />
    </ServicesContext>,
  );
  await flushUpdates();
}

/** The router reads the launch URL from Linking on Android and from expo-linking on iOS. */
export async function renderDeepLink(services, url) {
  Linking.getInitialURL.mockResolvedValue(url);
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  await renderRoute(services);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);

export const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const pressTab = (name) => pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
