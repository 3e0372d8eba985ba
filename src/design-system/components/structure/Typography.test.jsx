import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { Typography } from './Typography';

test.each([
  ['bodyMedium', 2],
  ['titleMedium', 2],
  ['headlineMedium', 1.5],
  ['metricLarge', 1.5],
])('%s scales by at most %d', (variant, expected) => {
  renderComponent(<Typography variant={variant}>Hana</Typography>);
  expect(screen.getByText('Hana')).toHaveProp('maxFontSizeMultiplier', expected);
});
