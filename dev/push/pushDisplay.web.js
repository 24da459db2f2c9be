// expo-notifications cannot show a notification in a browser, so pushes appear as banners.
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../src/components/ui/Card';
import { IconButton } from '../../src/components/ui/IconButton';
import { ListRow } from '../../src/components/ui/ListRow';
import { spacing } from '../../src/config/theme';

const openHandlers = new Set();
const changeListeners = new Set();
let visibleMessages = [];

function setVisibleMessages(messages) {
  visibleMessages = messages;
  changeListeners.forEach((listener) => listener());
}

function subscribeToChanges(listener) {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

function dismissMessage(message) {
  setVisibleMessages(visibleMessages.filter((other) => other !== message));
}

function openMessage(message) {
  dismissMessage(message);
  openHandlers.forEach((handler) => handler(message));
}

function PushBanners() {
  const { t } = useTranslation();
  const messages = useSyncExternalStore(subscribeToChanges, () => visibleMessages);
  return (
    <View style={styles.layer}>
      {messages.map((message, index) => (
        <Card key={index} role="alert" isFloating isPadded={false} style={styles.banner}>
          <ListRow
            icon="bell"
            tone="amber"
            title={message.title}
            subtitle={message.body}
            trailing={null}
            onPress={() => openMessage(message)}
            style={styles.message}
          />
          <IconButton icon="close" label={t('common.close')} onPress={() => dismissMessage(message)} />
        </Card>
      ))}
    </View>
  );
}

export const pushOverlays = [PushBanners];

export function showPush(message) {
  setVisibleMessages([...visibleMessages, message]);
}

export function subscribeToPushOpens(handler) {
  openHandlers.add(handler);
  return () => openHandlers.delete(handler);
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: 420, flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingRight: 0 },
});
