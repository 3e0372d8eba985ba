import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  joinLabelParts,
  ListCard,
  MenuItem,
  PANEL_PADDING,
  SectionTitle,
  spacing,
  Typography,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { formatCount, formatNumber } from '../../../utils/format';

const AVATAR_SIZE = 40;
const INITIAL_ROW_COUNT = 5;
const ROWS_PER_EXPANSION = 20;

/** `activities` are ordered best first. */
export function TeamActivity({ activities }) {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const renderActivity = ({ member, transfers, meetingsBooked, dealsWon }) => {
    const subtitle = `${formatCount(transfers, 'transfer')} · ${formatCount(meetingsBooked, 'meeting')}`;
    return (
      <MenuItem
        key={member.id}
        leading={<Avatar name={member.name} size={AVATAR_SIZE} />}
        title={member.name}
        subtitle={subtitle}
        trailing={
          <View style={styles.deals}>
            <Typography variant="metricMedium">{formatNumber(dealsWon)}</Typography>
            <Typography variant="caption" color="textTertiary">
              won
            </Typography>
          </View>
        }
        hasChevron={false}
        accessibilityLabel={joinLabelParts(member.name, subtitle, `${dealsWon} won`)}
        onPress={() => navigation.navigate(ROUTES.MEMBER_DETAIL, { memberId: member.id })}
      />
    );
  };

  return (
    <>
      <SectionTitle
        title="Team activity"
        actionLabel="Team"
        onAction={() => navigation.navigate(ROUTES.TEAM)}
      />
      <ListCard separatorInset={PANEL_PADDING + AVATAR_SIZE + spacing[12]}>
        {activities.length > 0 ? (
          activities.slice(0, rowCount).map(renderActivity)
        ) : (
          <MenuItem
            icon="account-multiple-outline"
            tone="grey"
            title="No team activity yet"
            subtitle="Transfers, meetings and deals show here"
          />
        )}
      </ListCard>
      {activities.length > rowCount && (
        <Button
          variant="text"
          size="small"
          label="Show more"
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deals: { alignItems: 'flex-end' },
});
