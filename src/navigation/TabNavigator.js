import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createMapStackNavigator } from './createMapStackNavigator';
import { MapPage } from './MapPage';
import { overlayRoutes, tabRoutes } from './routes';
import { renderInsideBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const MapStack = createMapStackNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

function shouldHideTabBar(mapTabRoute) {
  const overlayName = getFocusedRouteNameFromRoute(mapTabRoute);
  return overlayRoutes.some(({ name, hidesTabBar }) => name === overlayName && hidesTabBar);
}

function renderMapPage({ options, navigation, children }) {
  return (
    <MapPage title={options.title} onBack={navigation.goBack}>
      {renderInsideBoundary({ children })}
    </MapPage>
  );
}

function MapNavigator() {
  const { t } = useTranslation();
  return (
    <MapStack.Navigator initialRouteName="MapHome" screenLayout={renderInsideBoundary}>
      {overlayRoutes.map(({ name, getComponent, titleKey }) => (
        <MapStack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          layout={titleKey && renderMapPage}
          options={{ title: titleKey && t(titleKey), coversMap: Boolean(titleKey) }}
        />
      ))}
    </MapStack.Navigator>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderInsideBoundary}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen
        name="Map"
        component={MapNavigator}
        options={({ route }) => ({ title: t('common.tabs.map'), icon: 'map', hidesTabBar: shouldHideTabBar(route) })}
      />
      {tabRoutes.map(({ name, getComponent, titleKey, icon }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} options={{ title: t(titleKey), icon }} />
      ))}
    </Tabs.Navigator>
  );
}
