import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/ui/IconButton';
import { Text } from '../components/ui/Text';
import { spacing, TOUCH_TARGET } from '../config/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStyles } from '../hooks/useTheme';

export function PageHeader({ title, titleRef, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + spacing.xs,
    paddingLeft: insets.left + spacing.xs,
    paddingRight: insets.right + spacing.xs,
  };
  return (
    <View style={[styles.header, insetStyle]}>
      <IconButton icon="chevronLeft" label={t('common.back')} tone="ink" onPress={onBack} />
      <Text
        ref={titleRef}
        variant={isLargeText ? 'bodyStrong' : 'sheetTitle'}
        role="heading"
        isCentred={!isLargeText}
        style={[styles.title, !isLargeText && styles.centredTitle]}
      >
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
  title: { flex: 1 },
  centredTitle: { marginRight: TOUCH_TARGET },
}));
