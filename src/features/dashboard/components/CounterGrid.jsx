import { StyleSheet, View } from 'react-native';
import { useRole } from '../../../app/sessionHooks';
import { spacing } from '../../../design-system';
import { useIsCompactLayout } from '../../../hooks';
import { useOpenTab } from '../../../navigation/hooks';
import { ROLES } from '../../../navigation/routes';
import { getCounterChange, getCounterDefinitions } from '../counters';
import { MetricTile } from './MetricTile';

export function CounterGrid({ dashboard: { range, counters, previousCounters } }) {
  const openTab = useOpenTab();
  const isRep = useRole() === ROLES.REP;
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.grid}>
      {getCounterDefinitions(isRep).map(({ key, tabName, filters, ...tileProps }) => (
        <View key={key} style={isCompact ? styles.halfCell : styles.thirdCell}>
          <MetricTile
            {...tileProps}
            value={counters[key]}
            change={getCounterChange(key, counters, previousCounters)}
            onPress={() => openTab(tabName, { range, ...filters })}
            style={styles.tile}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  thirdCell: { flexGrow: 1, width: '30%' },
  halfCell: { flexGrow: 1, width: '45%' },
  tile: { flexGrow: 1 },
});
