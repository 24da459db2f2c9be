import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

/** An icon on a tinted disc, or on a rounded square with `isSquare`. `isSolid` inverts the colours. */
export function IconTile({ icon, tone = 'blue', size = 40, isSquare = false, isSolid = false }) {
  const colours = useTheme().tones[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isSquare ? radii.card : radii.full,
    backgroundColor: isSolid ? colours.text : colours.tint,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.52)} colour={isSolid ? colours.contrast : colours.text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
