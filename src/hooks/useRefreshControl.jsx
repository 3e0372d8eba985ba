import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../design-system';

/** Returns the `refreshControl` of a scroll view. Only a pull shows it, not a live refetch. */
export function useRefreshControl(...queries) {
  const { colors, tones } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refetchQueries = async () => {
    setIsRefreshing(true);
    const startedQueries = queries.filter((query) => !query.isUninitialized);
    await Promise.all(startedQueries.map((query) => query.refetch()));
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchQueries}
      colors={[tones.violet.graphic]}
      tintColor={tones.violet.graphic}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
