import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { EmptyView } from './EmptyView';

test('scrolls to its action, which large text can push off the screen', () => {
  renderComponent(
    <EmptyView icon="plus" title="No leads" actionLabel="Add" onAction={jest.fn()} />,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  expect(within(scrollView).getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});
