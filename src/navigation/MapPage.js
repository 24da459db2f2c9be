import Animated from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useMapSafeArea } from '../components/map/useMapSafeArea';
import { useEntranceStyle } from '../components/ui/motion';
import { useTitleFocus } from '../components/ui/useTitleFocus';
import { createStyles } from '../hooks/useTheme';
import { PageHeader } from './PageHeader';

/**
 * A page that covers the map from within the map's stack. Unlike a pushed page, it stays mounted beneath a map screen
 * that it opens, so going back returns to it.
 */
export function MapPage({ title, onBack, children }) {
  const insets = useMapSafeArea();
  const titleRef = useTitleFocus();
  return (
    <Animated.View style={[useStyles().page, useEntranceStyle('right')]}>
      <SafeAreaInsetsContext value={insets}>
        <PageHeader title={title} titleRef={titleRef} onBack={onBack} />
      </SafeAreaInsetsContext>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </Animated.View>
  );
}

const useStyles = createStyles((theme) => ({ page: { flex: 1, backgroundColor: theme.colours.page } }));
