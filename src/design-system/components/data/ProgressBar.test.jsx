import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { ProgressBar } from './ProgressBar';

test.each([
  [0.333, 33],
  [1.2, 100],
  [NaN, 0],
])('reports a progress of %d as the integer %i', (progress, expected) => {
  renderComponent(<ProgressBar progress={progress} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});
