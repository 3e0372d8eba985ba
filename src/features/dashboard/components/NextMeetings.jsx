import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  createThemedStyles,
  joinLabelParts,
  ListCard,
  MenuItem,
  PANEL_PADDING,
  radii,
  SectionTitle,
  spacing,
  Typography,
} from '../../../design-system';
import { useOpenTab } from '../../../navigation/hooks';
import { ROUTES } from '../../../navigation/routes';
import { formatDay, formatInZone, formatTime } from '../../../utils/dates';
import { getContactName } from '../../../utils/names';

const TIME_TILE_WIDTH = 58;

export function NextMeetings({ meetings }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { country, timezone } = useOrganisation();

  const renderMeeting = ({ id, lead, rep, startsAt }) => {
    const title = getContactName(lead, country);
    const subtitle = `${formatDay(startsAt, timezone)} · with ${rep.name}`;
    const timeTile = (
      <View style={styles.timeTile}>
        <Typography variant="metricSmall" tone="violet">
          {formatInZone(startsAt, timezone, 'h:mm')}
        </Typography>
        <Typography variant="labelSmall" tone="violet">
          {formatInZone(startsAt, timezone, 'a')}
        </Typography>
      </View>
    );
    return (
      <MenuItem
        key={id}
        leading={timeTile}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={joinLabelParts(title, formatTime(startsAt, timezone), subtitle)}
        onPress={() => navigation.navigate(ROUTES.MEETING_DETAIL, { meetingId: id })}
      />
    );
  };

  return (
    <>
      <SectionTitle
        title="Next meetings"
        actionLabel="See all"
        onAction={() => openTab(ROUTES.MEETINGS, {})}
      />
      <ListCard separatorInset={PANEL_PADDING + TIME_TILE_WIDTH + spacing[12]}>
        {meetings.length > 0 ? (
          meetings.map(renderMeeting)
        ) : (
          <MenuItem
            icon="calendar-blank-outline"
            tone="grey"
            title="No meetings coming up"
            subtitle="Your agent books them during calls"
          />
        )}
      </ListCard>
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  timeTile: {
    alignItems: 'center',
    minWidth: TIME_TILE_WIDTH,
    padding: 3,
    borderRadius: radii.tile,
    backgroundColor: tones.violet.container,
  },
}));
