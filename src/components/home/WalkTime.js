import { StyleSheet, View } from 'react-native';
import { useTextFormat } from '../../hooks/useTextFormat';
import { InlineIcon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WalkTime({ minutes }) {
  const { t } = useTextFormat();
  return (
    <View style={styles.walkTime}>
      <InlineIcon name="walk" size={16} tone="secondary" />
      <Text variant="detailStrong" tone="secondary" isTabular>
        {t('stop.minutes', { minutes })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ walkTime: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
