import { Pressable } from 'react-native';
import { createStyles } from '../../hooks/useTheme';

/** The base of everything tappable. `feedback` is 'fade' for buttons or 'highlight' for rows. */
export function Touchable({ feedback = 'fade', role = 'button', isDisabled = false, style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = createStyles((theme) => ({
  fade: { opacity: 0.7 },
  highlight: { backgroundColor: theme.colours.pressed },
  disabled: { opacity: 0.45 },
}));
