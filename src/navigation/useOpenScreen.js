import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** Each route's presentation by its name. It is a context because the route list imports the screens. */
export const PresentationsContext = createContext({});

/** Returns `openScreen(name, params)`, which opens any screen from any other. */
export function useOpenScreen() {
  const navigation = useNavigation();
  const presentations = useContext(PresentationsContext);

  return useCallback(
    (name, params) => {
      const isSibling = navigation.getState()?.routeNames?.includes(name);
      if (isSibling || presentations[name] === 'page') {
        navigation.navigate(name, params);
      } else if (presentations[name] === 'tab') {
        navigation.navigate('Tabs', { screen: name, params }, { pop: true });
      } else {
        const overlay = { screen: name, params, initial: false, pop: name === 'MapHome' };
        navigation.navigate('Tabs', { screen: 'Map', params: overlay }, { pop: true });
      }
    },
    [navigation, presentations],
  );
}
