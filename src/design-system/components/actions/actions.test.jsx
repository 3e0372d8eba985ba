import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { Card } from '../structure/Card';
import { Button } from './Button';
import { CopyField } from './CopyField';
import { getAccessibilityActionProps, SwipeActions } from './SwipeActions';

describe('Button', () => {
  test('calls onPress', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test.each([{ disabled: true }, { isLoading: true }])('is disabled with %j', (props) => {
    renderComponent(<Button label="Save" onPress={jest.fn()} {...props} />);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('reports that it is busy while loading', () => {
    renderComponent(<Button label="Save" isLoading />);
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});

describe('CopyField', () => {
  test('masks a secret', () => {
    renderComponent(<CopyField label="Secret" value="s3cret" isSecret />);
    expect(screen.queryByText('s3cret')).toBeNull();
  });

  test('reveals a secret on request', () => {
    renderComponent(<CopyField label="Secret" value="s3cret" isSecret />);
    fireEvent.press(screen.getByRole('button', { name: 'Reveal Secret' }));
    expect(screen.getByText('s3cret')).toBeOnTheScreen();
  });

  test('copies the value of a masked secret and confirms it', async () => {
    const { services } = renderComponent(<CopyField label="Secret" value="s3cret" isSecret />);
    fireEvent.press(screen.getByRole('button', { name: 'Copy Secret' }));
    expect(await screen.findByText('Secret copied')).toBeOnTheScreen();
    expect(services.clipboard.copyText).toHaveBeenCalledWith('s3cret');
  });
});

describe('SwipeActions', () => {
  function renderRow() {
    const actions = [
      { label: 'Call', icon: 'phone', onPress: jest.fn() },
      { label: 'Pause', icon: 'pause', onPress: jest.fn() },
    ];
    renderComponent(
      <SwipeActions actions={actions}>
        <Card
          accessibilityLabel="Hana Sato"
          onPress={jest.fn()}
          {...getAccessibilityActionProps(actions)}
        />
      </SwipeActions>,
    );
    return actions;
  }

  test('hides the buttons of a closed row from screen readers', () => {
    renderRow();
    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  test('runs an action chosen with a screen reader', () => {
    const [callAction, pauseAction] = renderRow();
    fireEvent(screen.getByRole('button', { name: 'Hana Sato' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Pause' },
    });
    expect(pauseAction.onPress).toHaveBeenCalledTimes(1);
    expect(callAction.onPress).not.toHaveBeenCalled();
  });
});
