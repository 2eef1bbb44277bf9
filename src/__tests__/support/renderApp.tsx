import {act, render} from '@testing-library/react-native';
import {createStore} from 'zustand';
import {AppShell} from '../../AppShell';
import {FEATURES} from '../../navigation/features';
import type {Feature} from '../../services/feature';
import type {Session} from '../../services/session';
import {openStorage} from '../../services/storage';
import {openRoute} from '../../shared/navigation/openRoute';
import type {RouteTarget} from '../../shared/navigation/routes';
import {createTestServices, openTestSession, type TestServices} from './createTestServices';

interface RenderOptions {
  services?: TestServices;
  features?: readonly Feature[];
  /** The screen to open over Home. */
  route?: RouteTarget;
}

async function renderShell(
  services: TestServices,
  features: readonly Feature[],
  session: Session | null,
) {
  const storage = await openStorage('phone');
  const runtime = {services, features, storage, currentSession: createStore(() => session)};
  render(<AppShell runtime={runtime} />);
  await act(async () => {});
  return runtime;
}

/** Renders the whole app, signed in and offline. */
export async function renderApp({
  services = createTestServices(),
  features = FEATURES,
  route,
}: RenderOptions = {}) {
  const session = await openTestSession(services, features);
  const runtime = await renderShell(services, session.features, session);
  if (route) {
    await act(async () => openRoute(route));
  }
  return {services, session, runtime};
}

export async function renderSignedOutApp({
  services = createTestServices(),
  features = FEATURES,
}: RenderOptions = {}) {
  return {services, runtime: await renderShell(services, features, null)};
}
