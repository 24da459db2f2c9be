import * as Linking from 'expo-linking';
import { overlayRoutes, pageRoutes, tabRoutes } from './routes';

const toLinkConfig = (routes) =>
  Object.fromEntries(routes.map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]));

export const linking = {
  prefixes: [Linking.createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: { initialRouteName: 'MapHome', screens: toLinkConfig(overlayRoutes) },
          ...toLinkConfig(tabRoutes),
        },
      },
      ...toLinkConfig(pageRoutes),
    },
  },
};
