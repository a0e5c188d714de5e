import { act, fireEvent, screen } from '@testing-library/react-native';

/** Both presses arrive before React renders the result of the first. */
export async function doubleTapButton(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
