import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import acknowledgements from '../../src/assets/acknowledgements.generated.json';
import { dependencies } from '../../package.json';
import { findButton, pressButton, renderApp } from './support/renderApp';

async function openSettings() {
  await renderApp();
  await pressButton('Settings');
}

function performSliderAction(actionName: string) {
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('a screen reader raises the emoji range by one step', async () => {
  await openSettings();

  performSliderAction('increment');

  expect(await screen.findByRole('slider')).toHaveAccessibilityValue({
    text: 'Some',
  });
});

test('the emoji range stops at None', async () => {
  await openSettings();

  performSliderAction('decrement');
  performSliderAction('decrement');

  expect(await screen.findByRole('slider')).toHaveAccessibilityValue({
    text: 'None',
  });
});

test('the autocorrect switch turns off', async () => {
  await openSettings();

  await userEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('sign-out warns about changes that have not synced', async () => {
  await openSettings();
  performSliderAction('increment');

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 unsynced change will be lost/),
  ).toBeOnTheScreen();
});

test('a confirmed sign-out shows Sign-in', async () => {
  await openSettings();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await findButton('Send sign-in link')).toBeOnTheScreen();
});

test('a license row opens its notice', async () => {
  await openSettings();
  await pressButton('Open-source licenses');

  await userEvent.press(screen.getByText('Inter'));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test('the license list names every dependency', () => {
  expect(acknowledgements.libraries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
