import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { linking } from './linking';
import { PageHeader } from './PageHeader';
import { overlayRoutes, pageRoutes, tabRoutes } from './routes';
import { renderInsideBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';
import { PresentationsContext } from './useOpenScreen';

const Stack = createNativeStackNavigator();

const presentations = Object.fromEntries(
  [...overlayRoutes, ...tabRoutes, ...pageRoutes].map(({ name, presentation }) => [name, presentation]),
);

// The header is inside the KeyboardAvoidingView, which then starts at the top of the window and needs no offset.
function renderPage({ options, navigation, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {options.title && <PageHeader title={options.title} onBack={navigation.goBack} />}
      {renderInsideBoundary({ children })}
    </KeyboardAvoidingView>
  );
}

function createNavigationTheme({ isDark, colours }) {
  const colors = { ...DefaultTheme.colors, background: colours.page, card: colours.surface };
  return { ...DefaultTheme, dark: isDark, colors };
}

/** `children` are mounted above every screen once the container is ready, so they can navigate at once. */
export function RootNavigator({ children, onReady, ...containerProps }) {
  const [isReady, setIsReady] = useState(false);
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const formatDocumentTitle = (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · ');

  function handleReady() {
    setIsReady(true);
    onReady?.();
  }

  return (
    <PresentationsContext value={presentations}>
      <NavigationContainer
        linking={linking}
        theme={navigationTheme}
        documentTitle={{ formatter: formatDocumentTitle }}
        onReady={handleReady}
        {...containerProps}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {pageRoutes.map(({ name, getComponent, titleKey }) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent}
              layout={renderPage}
              options={{ title: titleKey && t(titleKey) }}
            />
          ))}
        </Stack.Navigator>
        {isReady && <ErrorBoundary fallback={null}>{children}</ErrorBoundary>}
      </NavigationContainer>
    </PresentationsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
