import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { ROUTES } from '../../../navigation/routes';
import { renderScreen } from '../../../../test/renderScreen';
import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../actions/Button';
import { BottomSheet } from './BottomSheet';
import { ConfirmationDialog } from './ConfirmationDialog';
import { FilterModal } from './FilterModal';
import { OptionPicker } from './OptionPicker';
import { SheetProvider } from './SheetProvider';
import { useSnackbar } from './Snackbar';

afterEach(() => jest.restoreAllMocks());

describe('BottomSheet', () => {
  function captureBackHandlers() {
    const handlers = new Set();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    return handlers;
  }

  test('renders nothing while closed', () => {
    renderComponent(<BottomSheet isOpen={false} title="Reschedule" />);
    expect(screen.queryByText('Reschedule')).toBeNull();
  });

  test('closes when another screen covers its own', () => {
    const onClose = jest.fn();
    const { navigation } = renderScreen(() => <BottomSheet isOpen onClose={onClose} />);
    act(() => navigation.navigate(ROUTES.INCOMING_TRANSFER));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('keeps its footer outside the scrolling content', () => {
    renderComponent(<BottomSheet isOpen footer={<Button label="Save" />} />);
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText('Save')).toBeNull();
  });

  test('consumes Android back and closes', () => {
    const handlers = captureBackHandlers();
    const onClose = jest.fn();
    renderComponent(<BottomSheet isOpen onClose={onClose} />);

    const [handleBack] = handlers;

    expect(handleBack()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('releases Android back after closing', () => {
    const handlers = captureBackHandlers();
    renderComponent(<BottomSheet isOpen onClose={jest.fn()} />);
    screen.rerender(<BottomSheet isOpen={false} onClose={jest.fn()} />);
    expect(handlers.size).toBe(0);
  });
});

describe('SheetProvider on Android', () => {
  const createScreen = ({ isSheetOpen }) => (
    <SheetProvider>
      <Text>Screen content</Text>
      <BottomSheet isOpen={isSheetOpen} onClose={jest.fn()} />
    </SheetProvider>
  );

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('hides the screen from TalkBack while a sheet is open', () => {
    renderComponent(createScreen({ isSheetOpen: true }));
    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test('exposes the screen again after the sheet closes', () => {
    renderComponent(createScreen({ isSheetOpen: true }));
    screen.rerender(createScreen({ isSheetOpen: false }));
    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });
});

describe('OptionPicker', () => {
  const options = [
    { value: 'Europe/Berlin', label: 'Berlin', description: 'Germany' },
    { value: 'Asia/Tokyo', label: 'Tokyo', description: 'Japan' },
  ];

  test('reports the choice and closes', () => {
    const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
    renderComponent(<OptionPicker isOpen options={options} {...callbacks} />);
    fireEvent.press(screen.getByRole('radio', { name: 'Tokyo, Japan' }));
    expect(callbacks.onSelect).toHaveBeenCalledWith('Asia/Tokyo');
    expect(callbacks.onClose).toHaveBeenCalledTimes(1);
  });

  test('searches descriptions, ignoring case and surrounding spaces', async () => {
    renderComponent(<OptionPicker isOpen isSearchable options={options} />);
    fireEvent.changeText(screen.getByLabelText('Search'), ' jAPan ');
    expect(await screen.findByRole('radio')).toHaveAccessibleName('Tokyo, Japan');
  });

  test('lists the selected option first when searchable', async () => {
    renderComponent(<OptionPicker isOpen isSearchable options={options} value="Asia/Tokyo" />);
    const [firstOption] = await screen.findAllByRole('radio');
    expect(firstOption).toBeChecked();
  });
});

describe('FilterModal', () => {
  const groups = [
    { key: 'source', title: 'Source', options: [{ value: 'manual', label: 'Manual' }] },
  ];

  function pressButtons(names, { value }) {
    const onApply = jest.fn();
    renderComponent(
      <FilterModal isOpen onClose={jest.fn()} groups={groups} value={value} onApply={onApply} />,
    );
    names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
    return onApply;
  }

  test('does not apply a choice before Apply', () => {
    expect(pressButtons(['Manual'], { value: {} })).not.toHaveBeenCalled();
  });

  test('applies the choices', () => {
    expect(pressButtons(['Manual', 'Apply'], { value: {} })).toHaveBeenCalledWith({
      source: 'manual',
    });
  });

  test('clears only the filters of its own groups', () => {
    expect(
      pressButtons(['Clear'], { value: { source: 'manual', stage: 'new' } }),
    ).toHaveBeenCalledWith({ stage: 'new' });
  });
});

test('ConfirmationDialog shows a failure of its action', () => {
  renderComponent(
    <ConfirmationDialog
      isOpen
      title="Delete lead?"
      confirmLabel="Delete"
      error="The server did not answer."
    />,
  );
  expect(screen.getByRole('alert', { name: 'The server did not answer.' })).toBeOnTheScreen();
});

describe('Snackbar', () => {
  function showSnackbarWith(options) {
    function Trigger() {
      const showSnackbar = useSnackbar();
      return <Button label="Show" onPress={() => showSnackbar('Not saved', options)} />;
    }
    const { services } = renderComponent(<Trigger />);
    fireEvent.press(screen.getByRole('button', { name: 'Show' }));
    return services;
  }

  test('gives haptic feedback of its type', () => {
    const { haptics } = showSnackbarWith({ type: 'error' });
    expect(haptics.triggerNotification).toHaveBeenCalledWith('error');
  });

  test('stays above the keyboard', () => {
    useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true, height: 300 }));
    showSnackbarWith({ type: 'error' });
    expect(screen.UNSAFE_getByType(Toast).parent).toHaveStyle({ bottom: 300 });
  });

  test('hides when a sheet opens', () => {
    showSnackbarWith({ type: 'success' });
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    screen.rerender(<BottomSheet isOpen onClose={jest.fn()} />);
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  test('runs its action', () => {
    const onAction = jest.fn();
    showSnackbarWith({ actionLabel: 'Retry', onAction });
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(onAction).toHaveBeenCalledTimes(1);
  });
});
