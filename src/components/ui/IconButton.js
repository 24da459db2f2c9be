import { radii, TOUCH_TARGET } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the spoken name. `variant` is 'plain', 'tinted' or 'floating' (over the map). */
export function IconButton({ icon, label, tone = 'secondary', variant = 'plain', isFilled, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} tone={tone} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  tinted: { backgroundColor: theme.tones.neutral.tint },
  floating: { width: 48, height: 48, backgroundColor: theme.colours.surface, ...theme.shadows.floating },
}));
