import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

const FooterHeightContext = createContext(0);

/** Returns the height of the enclosing ScreenContainer's footer, or 0 without one. */
export function useFooterHeight() {
  return useContext(FooterHeightContext);
}

/** The frame of every screen. `header` and `footer` pad the safe-area insets themselves. */
export function ScreenContainer({ header, banner, footer, children }) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {header}
      {banner}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.content}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        // Any prop but `onLayout` would stop this view from being flattened, and a footer that the
        // keyboard has moved out of its bounds would then get no touches.
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
