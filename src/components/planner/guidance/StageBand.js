import { View } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../../../config/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles } from '../../../hooks/useTheme';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useTitleFocus } from '../../ui/useTitleFocus';
import { getStageAppearance } from './stageAppearance';

/** The coloured band of Go: the stage, its place, and the journey's arrival time. */
export function StageBand({ guidance, targetName, arriveAtMs, onMinimise }) {
  const { t, formatClock } = useTextFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const titleRef = useTitleFocus();
  const { background, foreground, labelKey } = getStageAppearance(guidance);
  const textStyle = { color: foreground };
  const showsArrival = guidance.stage !== 'arrived' && !guidance.problem && !isLargeText;
  const stageLabel = t(labelKey);
  useVoiceOverAnnouncement(`${stageLabel} ${targetName}`);

  return (
    <View testID={`stage-${guidance.stage}`} style={[styles.band, { backgroundColor: background }]}>
      <Touchable aria-label={t('planner.go.minimise')} onPress={onMinimise} style={styles.minimise}>
        <Icon name="chevronDown" colour={foreground} />
      </Touchable>
      <View ref={titleRef} accessible role="heading" aria-live="polite" style={styles.titles}>
        <Text variant="label" style={textStyle}>
          {stageLabel}
        </Text>
        <Text variant={isLargeText ? 'bodyStrong' : 'tabTitle'} style={textStyle}>
          {targetName}
        </Text>
      </View>
      {showsArrival && (
        <View accessible style={[styles.arrival, { borderColor: `${foreground}4D` }]}>
          <Text variant="label" style={textStyle}>
            {t('planner.go.arrive')}
          </Text>
          <Text variant="sheetTitle" isTabular style={textStyle}>
            {formatClock(arriveAtMs)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  band: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
    ...theme.shadows.floating,
  },
  minimise: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: `${theme.colours.white}2E`,
  },
  titles: { flex: 1 },
  arrival: { alignItems: 'flex-end', paddingLeft: spacing.md, borderLeftWidth: 1 },
}));
