import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MAX_WIDTH, spacing, TOUCH_TARGET } from '../../config/theme';
import { useIsLandscapePhone } from '../../hooks/useIsLandscapePhone';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSideInsetStyle } from '../../hooks/useSideInsetStyle';
import { createStyles } from '../../hooks/useTheme';
import { Text } from './Text';

/**
 * A scrolling page on grey, with an optional pinned `footer`. A tab page passes `title`; a pushed page takes its
 * title from its route. With `isScrollable` false, the children fill the page and do their own scrolling.
 */
export function Page({ title, titleAction, footer, isScrollable = true, children, ...scrollProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsetStyle = useSideInsetStyle();
  const isWideLayout = useIsWideLayout();
  const isLargeText = useIsLargeText();
  // On a phone's side, a pinned footer and the keyboard would leave no room for the field being typed in.
  const isFooterPinned = !useIsLandscapePhone() && Boolean(footer);
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs && !isWideLayout ? 0 : insets.bottom;

  return (
    <View style={styles.page}>
      <View style={[styles.fill, sideInsetStyle, isInsideTabs && { paddingTop: insets.top, paddingLeft: 0 }]}>
        {Boolean(title) && (
          <View style={[styles.column, styles.titleRow]}>
            <Text variant={isLargeText ? 'sheetTitle' : 'tabTitle'} role="heading" style={styles.fill}>
              {title}
            </Text>
            {titleAction}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            // A keyboard must be able to scroll a page that has no control, such as a skeleton.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.content,
              Boolean(title) && styles.contentUnderTitle,
              { paddingBottom: spacing.xl + (isFooterPinned ? 0 : bottomInset) },
            ]}
            {...scrollProps}
          >
            {children}
            {!isFooterPinned && footer}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
      </View>
      {isFooterPinned && (
        <View style={[styles.footerBar, sideInsetStyle, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.colours.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  titleRow: {
    minHeight: TOUCH_TARGET + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  contentUnderTitle: { paddingTop: spacing.sm },
  footerBar: { borderTopWidth: 1, borderTopColor: theme.colours.hairline, backgroundColor: theme.colours.surface },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
