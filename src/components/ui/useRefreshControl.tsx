import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';

/** Pull-to-refresh in the theme's colours, for a list's `refreshControl`. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  refreshing: boolean,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={() => void onRefresh()}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
