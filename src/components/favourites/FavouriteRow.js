import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';

const DELETE_AREA_WIDTH = 160;
const DELETE_THRESHOLD = 100;
// Below this window width, two next buses fit on one line only without the icon disc.
const REGULAR_LAYOUT_MIN_WIDTH = 360;

/**
 * A favourite with its notify switch. A swipe to the left, the screen reader's action, or the button that `isEditing`
 * shows removes it. Other props go to the ListRow.
 */
export function FavouriteRow({
  icon,
  name,
  notify,
  isNotifyDisabled,
  isEditing,
  onOpen,
  onNotifyChange,
  onRemove,
  ...rowProps
}) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const isCompact = useIsLargeText() || windowWidth < REGULAR_LAYOUT_MIN_WIDTH;
  const swipeable = useRef(null);
  const isSwiping = useRef(false);
  const removeLabel = t('favourites.removeNamed', { name });

  function handleSwipeOpen() {
    swipeable.current?.close();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={handleSwipeOpen}
      renderRightActions={() => (
        <View style={styles.deleteArea}>
          <Icon name="trash" tone="white" />
        </View>
      )}
    >
      <View style={styles.row}>
        <ListRow
          icon={isCompact ? undefined : icon}
          accessibilityActions={[{ name: 'delete', label: removeLabel }]}
          onAccessibilityAction={onRemove}
          onPress={() => !isSwiping.current && onOpen()}
          trailing={null}
          style={styles.content}
          {...rowProps}
        />
        {isEditing ? (
          <IconButton icon="trash" tone="red" variant="tinted" label={removeLabel} onPress={onRemove} />
        ) : (
          <View style={isCompact ? styles.stackedNotify : styles.notify}>
            <Icon
              name={notify ? 'bell' : 'bellOff'}
              size={16}
              tone={notify && !isNotifyDisabled ? 'blue' : 'secondary'}
            />
            <Toggle
              label={t('favourites.notifyAbout', { name })}
              value={notify}
              isDisabled={isNotifyDisabled}
              onValueChange={onNotifyChange}
            />
          </View>
        )}
      </View>
    </Swipeable>
  );
}

const useStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md, backgroundColor: theme.colours.surface },
  content: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.md },
  notify: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stackedNotify: { alignItems: 'center', paddingTop: spacing.sm, paddingLeft: spacing.xs },
  deleteArea: {
    width: DELETE_AREA_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: theme.tones.red.bright,
  },
}));
