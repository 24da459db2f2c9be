import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { describeStopLocation } from '../../utils/describeStop';
import { Text } from '../ui/Text';

// A shorter code could be read as a route number, so its tag says that it is a stop's.
const MIN_BARE_CODE_LENGTH = 4;

/** Locality, direction and code tag, on as many lines as they need. `children` stay beside the code tag. */
export function StopSubtitle({ stop, children }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const location = describeStopLocation(stop, t);
  return (
    <View style={styles.line}>
      {Boolean(location) && (
        <Text variant="detail" tone="secondary" style={styles.shrinkable}>
          {location}
        </Text>
      )}
      <View style={[styles.line, styles.shrinkable]}>
        {Boolean(stop.code) && (
          <View style={[styles.codeTag, styles.shrinkable]}>
            <Text variant="caption" tone="secondary" isTabular>
              {stop.code.length < MIN_BARE_CODE_LENGTH ? t('stop.code', { code: stop.code }) : stop.code}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 1 },
  shrinkable: { flexShrink: 1 },
  codeTag: {
    paddingHorizontal: 5,
    borderRadius: spacing.xs,
    backgroundColor: theme.tones.neutral.tint,
    boxShadow: `inset 0 0 0 1px ${theme.colours.border}`,
  },
}));
