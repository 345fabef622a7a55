import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { backendServices } from '@/adapters/backend-services';
import { deviceServices } from '@/adapters/device-services';
import { ServicesContext, type Services } from '@/services/services';
import { SERVER } from './phone-network';

/** A new install, with every adapter that a release has. */
export function installApp(): Services {
  return { ...deviceServices(SERVER), ...backendServices(SERVER) };
}

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the app's real routes, on a fake clock. */
export async function launch(services: Services, initialUrl = '/') {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  renderRouter('./src/app', { initialUrl, wrapper });
  await pass(0);
  await pass(100);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

/** Nothing is measured here, and lists and charts draw only once they know their size. */
export async function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };
  const measured = screen.root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  await act(async () => measured.forEach((node) => node.props.onLayout(event)));
  await pass(100);
}
