import {createContext, useContext, useRef} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, sizes, spacing, useLayout} from '../theme';
import {MaxFontScaleContext} from './Text';
import {useRefreshControl} from './useRefreshControl';
import {useScrollToTopRequest} from './useScrollToTopRequest';

// A header does not scroll, so its text grows less than the content's.
const MAX_HEADER_FONT_SCALE = 1.4;

/** True under a bottom tab bar, which already keeps clear of the home indicator. */
export const HasTabBarContext = createContext(false);

/**
 * The frame of every screen: safe area, keyboard avoidance, a fixed `header` and a fixed `footer`.
 * `isNarrow` limits it to the width of a form. With `hasOwnList`, the children scroll and pad themselves.
 */
export function Screen({header, footer, isNarrow = false, hasOwnList = false, onRefresh, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isDesktop, gutter} = useLayout();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useContext(HasTabBarContext) ? 0 : insets.bottom;
  const scrollViewRef = useRef(null);
  useScrollToTopRequest(() => scrollViewRef.current?.scrollTo({y: 0}));

  const column = [styles.column, isNarrow && {maxWidth: sizes.form + 2 * gutter}];
  const paddedColumn = [column, {paddingHorizontal: gutter}];
  const safeArea = {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right};

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, safeArea]}>
      {header && (
        <View style={[paddedColumn, styles.header, isDesktop && styles.desktopHeader]}>
          <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{header}</MaxFontScaleContext>
        </View>
      )}
      {hasOwnList ? (
        <View style={[column, styles.list]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          // On the desktop the footer follows short content instead of sitting at the window's edge.
          style={isDesktop && footer && styles.fittedContent}
          contentContainerStyle={[paddedColumn, styles.content]}>
          {children}
        </ScrollView>
      )}
      <View style={[footer && !isDesktop && styles.footerBar, {paddingBottom: bottomInset}]}>
        {footer && <View style={[paddedColumn, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {width: '100%', alignSelf: 'center'},
  header: {gap: spacing.md, paddingVertical: spacing.md},
  desktopHeader: {paddingTop: spacing.xl, paddingBottom: spacing.lg},
  list: {flex: 1},
  fittedContent: {flexGrow: 0},
  content: {flexGrow: 1, gap: spacing.lg, paddingTop: 2, paddingBottom: spacing.xl},
  footerBar: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
  footer: {gap: spacing.md, paddingVertical: spacing.md},
}));
