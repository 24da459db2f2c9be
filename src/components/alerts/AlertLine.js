import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTheme } from '../../hooks/useTheme';
import { describeAlert } from '../../utils/describeAlert';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TintedLine({ tone, icon, title, trailingIcon, numberOfLines, ...props }) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Touchable style={[styles.line, { backgroundColor }]} {...props}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="detailStrong" numberOfLines={numberOfLines} style={styles.title}>
        {title}
      </Text>
      <Icon name={trailingIcon} size={18} tone={tone} />
    </Touchable>
  );
}

/** `alerts`, most severe first, folded to one line. A single alert opens on press; several unfold. */
export function AlertLine({ alerts, onPressAlert, style }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (alerts.length === 0) return null;

  const hasSeveral = alerts.length > 1;
  const mostSevere = describeAlert(alerts[0], t);

  function renderAlert(alert) {
    const { tone, icon, title, severityLabel } = describeAlert(alert, t);
    return (
      <TintedLine
        key={alert.id}
        tone={tone}
        icon={icon}
        title={title}
        trailingIcon="chevronRight"
        numberOfLines={hasSeveral || isLargeText ? undefined : 2}
        aria-label={`${severityLabel}: ${title}`}
        onPress={() => onPressAlert(alert.id)}
      />
    );
  }

  return (
    <View style={[styles.lines, style]}>
      {hasSeveral && (
        <TintedLine
          tone={mostSevere.tone}
          icon={mostSevere.icon}
          title={t('alerts.count', { count: alerts.length })}
          trailingIcon={isUnfolded ? 'chevronUp' : 'chevronDown'}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
      {(!hasSeveral || isUnfolded) && alerts.map(renderAlert)}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 1, borderRadius: radii.card, overflow: 'hidden' },
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
