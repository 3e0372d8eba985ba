import { StyleSheet } from 'react-native';
import { InlineAlert, SCREEN_MARGIN, spacing } from '../../../design-system';
import { useListMeetingsQuery } from '../api';

/** Tells a manager about the meetings that a removed member left behind. */
export function UnassignedMeetingsAlert({ onPress }) {
  const { data } = useListMeetingsQuery({ needsRep: true, limit: 1 });
  if (!data?.results.length) {
    return null;
  }
  return (
    <InlineAlert
      title={data.next ? 'Some meetings need a representative' : 'A meeting needs a representative'}
      onPress={onPress}
      style={styles.alert}
    />
  );
}

const styles = StyleSheet.create({
  alert: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing[8] },
});
