import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/ui/IconButton';
import { Text } from '../components/ui/Text';
import { spacing, TOUCH_TARGET } from '../config/theme';
import { createStyles } from '../hooks/useTheme';

export function PageHeader({ title, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton icon="chevronLeft" label={t('common.back')} tone="ink" onPress={onBack} />
      <Text variant="sheetTitle" role="heading" isCentred style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: theme.colours.hairline,
    backgroundColor: theme.colours.surface,
  },
  title: { flex: 1, marginRight: TOUCH_TARGET },
}));
