import { View } from 'react-native';

import { radii, spacing } from '../../../config/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles } from '../../../hooks/useTheme';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getStageAppearance } from './stageAppearance';

/** The minimised form of Go: one bar in the colour of the stage, which reopens it. */
export function StageBar({ guidance, headline, targetName, onPress }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { background, foreground, icon, labelKey } = getStageAppearance(guidance);
  const instruction = `${t(labelKey)} ${targetName}`;

  return (
    <Touchable
      aria-label={`${t('planner.itinerary.resume')}. ${headline}. ${instruction}`}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: background }]}
    >
      {!isLargeText && <Icon name={icon} colour={foreground} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" style={{ color: foreground }}>
          {headline}
        </Text>
        <Text variant="detail" style={{ color: foreground }}>
          {instruction}
        </Text>
      </View>
      {isLargeText ? (
        <Icon name="chevronRight" colour={foreground} />
      ) : (
        <View style={[styles.action, { backgroundColor: foreground }]}>
          <Text variant="detailStrong" style={{ color: background }}>
            {t('planner.itinerary.resume')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.floating,
    ...theme.shadows.floating,
  },
  texts: { flex: 1 },
  action: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.full },
}));
