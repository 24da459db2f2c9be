import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

/** A ListRow that is one of several exclusive choices. */
export function RadioRow({ isSelected, ...props }) {
  const styles = useStyles();
  const radio = <View style={[styles.radio, isSelected && styles.selected]} />;
  return <ListRow role="radio" aria-checked={isSelected} trailing={radio} {...props} />;
}

const useStyles = createStyles((theme) => ({
  radio: { width: 22, height: 22, borderRadius: radii.full, borderWidth: 2, borderColor: theme.colours.outline },
  selected: { borderWidth: 7, borderColor: theme.tones.blue.text },
}));
