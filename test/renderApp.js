import { act, render, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeServices } from './createFakeServices';

/**
 * Renders the whole app and returns `{ services, user }` once it has started.
 * `tab` selects a tab, and `route` (`{ name, params }`) opens a stack screen above the tabs.
 */
export async function renderApp({
  tab = 'Home',
  route,
  services: givenServices,
  ...serviceOptions
} = {}) {
  const services = givenServices ?? (await createFakeServices(serviceOptions));
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: tab }] } };
  render(
    <App
      services={services}
      initialNavigationState={{ routes: route ? [tabsRoute, route] : [tabsRoute] }}
    />,
  );
  await act(async () => {});
  return { services, user: userEvent.setup() };
}
