import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));

export const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
