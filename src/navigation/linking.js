import { ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes';

const getPathsByRouteName = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking = {
  prefixes: ['leadline://'],
  config: {
    // A linked screen opens on top of the tabs, so that "Back" has a destination.
    initialRouteName: ROUTES.TABS,
    screens: {
      [ROUTES.SIGN_IN]: 'sign-in',
      [ROUTES.CREATE_ORGANISATION]: 'create-organisation',
      [ROUTES.TABS]: { screens: getPathsByRouteName(TAB_ROUTES) },
      ...getPathsByRouteName(STACK_ROUTES),
    },
  },
};
