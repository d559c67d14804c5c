import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';

/** The props of a `RefreshControl` that spins for a pull alone, and not for fetches that the app makes by itself. */
export function usePullToRefresh(refresh) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }

  return {
    refreshing,
    onRefresh,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.card,
  };
}
