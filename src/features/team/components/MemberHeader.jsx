import { StyleSheet, View } from 'react-native';
import { Avatar, StatusBadge, Typography } from '../../../design-system';

/** A member's initials, name and email above one StatusBadge, whose props are `badge`. */
export function MemberHeader({ name, email, badge, style }) {
  return (
    <View style={[styles.row, style]}>
      <Avatar name={name} size={60} />
      <View style={styles.text}>
        <Typography variant="headlineMedium" numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {email}
        </Typography>
        <View style={styles.badge}>
          <StatusBadge {...badge} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  badge: { flexDirection: 'row', paddingTop: 6 },
});
