import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';

export function IconTile({ icon, tone = 'violet', size = 36, isRound = false }) {
  const { tones } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.full : radii.tile,
    backgroundColor: tones[tone].container,
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * (isRound ? 0.5 : 0.55))} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
