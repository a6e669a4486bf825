import { use, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  useWindowDimensions,
  View,
  type RefreshControlProps,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

import { BottomClearanceContext, ScreenBannerContext } from './screen-context';
import { Stack } from './Stack';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** A footer taller than this share of the window would leave no room for an input above it. */
const MAX_RAISED_FOOTER_RATIO = 0.25;

export interface ScreenFrameProps extends TitleBarProps {
  /** Pinned under the header. */
  toolbar?: ReactNode;
  /** Pinned to the bottom, and above the keyboard unless it is too tall. */
  footer?: ReactNode;
  /** Limits the column to the width of a form. */
  narrow?: boolean;
  /** Enables pull to refresh; the indicator shows until the result settles. */
  onRefresh?: () => unknown;
}

interface BodyLayout {
  columnStyle: ViewStyle;
  contentPadding: ViewStyle;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'refreshControl'>;
}

function useRefreshControl(
  onRefresh: ScreenFrameProps['onRefresh'],
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** Everything that `Screen` and `ListScreen` share around their body. */
export function ScreenFrame({
  toolbar,
  footer,
  narrow,
  onRefresh,
  renderBody,
  ...headerProps
}: ScreenFrameProps & { renderBody: (bodyLayout: BodyLayout) => ReactNode }): ReactNode {
  const styles = useStyles();
  const { layout, space } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const bottomInset = Math.max(use(BottomClearanceContext), insets.bottom);
  const refreshControl = useRefreshControl(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterTall =
    footerHeight - bottomInset > useWindowDimensions().height * MAX_RAISED_FOOTER_RATIO;
  const keyboardOverlap = isFooterTall ? footerHeight : bottomInset;
  const columnStyle = narrow ? styles.narrowColumn : styles.column;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={footer ? -keyboardOverlap : 0}
      style={[
        styles.page,
        {
          paddingTop: Math.max(insets.top, space.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.header, isScrolled && styles.scrolledHeader]}>
        <View style={[columnStyle, styles.gutters]}>
          {banner}
          <TitleBar {...headerProps} />
          {toolbar ? (
            <Stack gap="sm" style={styles.toolbar}>
              {toolbar}
            </Stack>
          ) : null}
        </View>
      </View>
      {renderBody({
        columnStyle,
        contentPadding: {
          paddingTop: space.xs,
          paddingHorizontal: layout.gutter,
          paddingBottom: space.lg + (footer ? 0 : bottomInset),
        },
        scrollProps: {
          refreshControl,
          onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > space.xs),
        },
      })}
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + space.md }]}
        >
          <Stack gap="sm" style={[columnStyle, styles.gutters]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, layout, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.contentMaxWidth },
  narrowColumn: { alignSelf: 'center', width: '100%', maxWidth: layout.formMaxWidth },
  gutters: { paddingHorizontal: layout.gutter },
  header: { borderBottomWidth: 1, borderBottomColor: colors.transparent },
  scrolledHeader: { borderBottomColor: colors.border },
  toolbar: { paddingBottom: space.sm },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
