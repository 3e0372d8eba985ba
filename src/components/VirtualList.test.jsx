import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { VirtualList } from './VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 64 } } };

const Cell = (props) => <View testID="cell" {...props} />;

const createList = (names) => (
  <VirtualList
    data={names}
    keyExtractor={(name) => name}
    renderItem={({ item }) => <Text>{item}</Text>}
    CellRendererComponent={Cell}
  />
);

test('a removed row is no longer shown', () => {
  render(createList(['Hana', 'Owen']));

  screen.rerender(createList(['Owen']));

  expect(screen.queryByText('Hana')).toBeNull();
  expect(screen.getByText('Owen')).toBeOnTheScreen();
});

test('a layout event that arrives after its row was removed does not throw', () => {
  render(createList(['Hana', 'Owen']));
  const { onLayout } = screen.getAllByTestId('cell').find((cell) => cell.props.index === 1).props;

  screen.rerender(createList(['Hana']));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
