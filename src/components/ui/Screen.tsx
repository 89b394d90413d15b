import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/** The body's gutter and rhythm, also for a list's `contentContainerStyle`. */
export const screenContent: ViewStyle = {
  flexGrow: 1,
  gap: space.md,
  paddingHorizontal: space.lg,
  paddingTop: space.xs,
  paddingBottom: space.lg,
};

interface Props {
  title?: string;
  /** At the header's far end. */
  actions?: ReactNode;
  /** Stays in view under the header, however far the body has scrolled. */
  banner?: ReactNode;
  /** Stays in view below the body and above the keyboard. */
  footer?: ReactNode;
  /** False leaves a bare body, for a list that scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  refreshing?: boolean;
  onBack?: () => void;
}

export function Screen({
  title,
  actions,
  banner,
  footer,
  scroll = true,
  onRefresh,
  refreshing = false,
  onBack,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh, refreshing);
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  // A tab bar keeps clear of the home bar itself.
  const bottom = inTab ? 0 : insets.bottom;

  return (
    <AboveKeyboard bottomInset={bottom} style={styles.page}>
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: bottom,
          },
        ]}
      >
        {title !== undefined && (
          <ScreenHeader
            title={title}
            large={inTab}
            actions={actions}
            onBack={onBack}
          />
        )}
        {banner}
        {scroll ? (
          <ScrollView
            // So that a keyboard can scroll a body that holds no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={screenContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
