import { fireEvent, screen } from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
