import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createStyles((theme) => ({ divider: { height: 1, backgroundColor: theme.colours.hairline } }));
