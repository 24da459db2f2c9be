import { StyleSheet, View } from 'react-native';

import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

/** The green ('from') or red ('to') disc of a journey's end. */
export function EndDot({ end, size = 12 }) {
  const { tones } = useTheme();
  const backgroundColor = (end === 'from' ? tones.green : tones.red).bright;
  return <View style={[styles.dot, { width: size, height: size, backgroundColor }]} />;
}

const styles = StyleSheet.create({ dot: { borderRadius: radii.full } });
