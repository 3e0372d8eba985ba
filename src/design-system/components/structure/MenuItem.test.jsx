import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../actions/Button';
import { MenuItem } from './MenuItem';

test('groups the text of a static row for screen readers', () => {
  renderComponent(<MenuItem title="Hana Sato" subtitle="Representative" />);
  expect(screen.root).toHaveProp('accessible', true);
});

test('does not group a static row that holds a button', () => {
  renderComponent(<MenuItem title="Prices.pdf" trailing={<Button label="Remove" />} />);
  expect(screen.root).toHaveProp('accessible', false);
});
