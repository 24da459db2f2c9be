import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Page';
import { useOpenScreen } from './useOpenScreen';

function CrashNotice({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Page footer={<Button label={t('common.backToMap')} variant="plain" onPress={() => openScreen('MapHome')} />}>
      <EmptyState
        icon="alert"
        tone="amber"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actionLabel={t('common.retry')}
        onAction={resetErrorBoundary}
        style={styles.fill}
      />
    </Page>
  );
}

/** A navigator's `screenLayout` that confines a render error to its own screen. */
export function renderInsideBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
