import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function toggleCheckbox(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
}

export async function pressSwitch(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('switch', { name }));
}
