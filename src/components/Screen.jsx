import { useNavigation } from '@react-navigation/native';
import { NavigationHeader, ScreenContainer } from '../design-system';
import { OfflineBanner } from './OfflineBanner';

/**
 * The frame of a screen: header, offline banner, content and footer. Other props go to
 * `NavigationHeader`, which has a back button unless `variant` is `large` (the root of a tab).
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Replaces the `NavigationHeader`.
 * @param {import('react').ReactNode} [props.footer]
 * @param {object} [props.query] The screen's main query, whose age the offline banner states.
 */
export function Screen({ header, footer, query, children, ...headerProps }) {
  const navigation = useNavigation();
  const onBack = headerProps.variant === 'large' ? undefined : () => navigation.goBack();

  return (
    <ScreenContainer
      header={header ?? <NavigationHeader onBack={onBack} {...headerProps} />}
      banner={<OfflineBanner savedAt={query?.fulfilledTimeStamp} />}
      footer={footer}
    >
      {children}
    </ScreenContainer>
  );
}
