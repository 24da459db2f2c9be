import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const AVATAR_SIZE = 56;

export function IdentityCard({ displayName, email, onEditName }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [initial] = displayName || email;
  const nameText = <Text variant="sheetTitle">{displayName || t('account.unnamed')}</Text>;
  const emailText = (
    <Text variant="detail" tone="secondary">
      {email}
    </Text>
  );
  const editButton = <IconButton icon="pencil" label={t('account.editName')} variant="tinted" onPress={onEditName} />;

  if (isLargeText) {
    return (
      <Card>
        <View style={styles.row}>
          <View style={styles.texts}>{nameText}</View>
          {editButton}
        </View>
        {emailText}
      </Card>
    );
  }
  return (
    <Card style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="tabTitle" tone="white">
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={styles.texts}>
        {nameText}
        {emailText}
      </View>
      {editButton}
    </Card>
  );
}

export function GuestCard({ onSignIn }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <Card style={styles.column}>
      <View style={styles.row}>
        {!useIsLargeText() && <IconTile icon="user" size={AVATAR_SIZE} />}
        <Text style={styles.texts}>{t('account.guestMessage')}</Text>
      </View>
      <Button label={t('account.signIn')} onPress={onSignIn} />
    </Card>
  );
}

const useStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.lg },
  texts: { flex: 1 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: theme.colours.navy,
  },
}));
