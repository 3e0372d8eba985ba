import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  joinLabelParts,
  spacing,
  StatusBadge,
  Typography,
} from '../../../design-system';
import { ROLE_DETAILS } from './roles';

/** `badge` holds the props of the member's StatusBadge. */
export function MemberItem({ member, badge, isCurrentUser, onPress }) {
  const title = member.status === 'invited' ? member.email : member.name;
  const detail = [ROLE_DETAILS[member.role].label, isCurrentUser && 'You'].filter(Boolean);

  return (
    <Card
      accessibilityLabel={joinLabelParts(title, ...detail, badge.label)}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={member.name} tone={member.status === 'invited' ? 'grey' : undefined} />
      <View style={styles.text}>
        <Typography variant="titleSmall" numberOfLines={1}>
          {title}
        </Typography>
        <View style={styles.details}>
          <StatusBadge {...badge} />
          <Typography variant="bodySmall" color="textSecondary">
            {detail.join(' · ')}
          </Typography>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing[12], paddingVertical: 11 },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[8] },
});
