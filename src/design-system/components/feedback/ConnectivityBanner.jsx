import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAnnouncement } from '../../theme/useAnnouncement';
import { SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { fontFamilies } from '../../tokens/typography';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

/** A full-width row under the header. Render it only while the connection is down. */
export function ConnectivityBanner({ title = 'Offline', message, icon = 'cloud-off-outline' }) {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name={icon} size={18} tone="amber" />
      <Typography variant="bodySmall" tone="amber" style={styles.title}>
        {title}
      </Typography>
      {message ? (
        <Typography variant="bodySmall" tone="amber" style={styles.message}>
          {message}
        </Typography>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    minHeight: 36,
    marginBottom: spacing[8],
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing[8],
    backgroundColor: tones.amber.container,
  },
  title: { fontFamily: fontFamilies.bold },
  message: { flex: 1 },
}));
