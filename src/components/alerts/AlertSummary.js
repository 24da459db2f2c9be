import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeAlert } from '../../utils/describeAlert';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

/** An alert's tags, title and description. With `onOpenLink` it also offers the operator's page. */
export function AlertSummary({ alert, onOpenLink }) {
  const { t } = useTextFormat();
  const { tone, icon, title, severityLabel, effectLabel } = describeAlert(alert, t);
  return (
    <Card style={styles.card}>
      <View style={styles.tags}>
        <Pill tone={tone} icon={icon} label={severityLabel} />
        {Boolean(effectLabel) && <Pill hasDot={false} label={effectLabel} />}
        {alert.isNetworkWide && <Pill hasDot={false} label={t('alerts.wholeNetwork')} />}
      </View>
      <Text variant="tabTitle" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(alert.description) && <Text selectable>{alert.description}</Text>}
      {onOpenLink && (
        <Button
          role="link"
          icon="external"
          label={t('alerts.readMore')}
          variant="tinted"
          isCompact
          onPress={onOpenLink}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  link: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs },
});
