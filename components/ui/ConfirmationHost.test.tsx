import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { requestConfirmation } from '@/lib/ui/confirmation';

import { ConfirmationHost } from './ConfirmationHost';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

it.each([
  ['Delete', true],
  ['common.cancel', false],
])('answers "%s" with %s, on iOS only after the dialog has been dismissed', async (name, expectedAnswer) => {
  const onAnswer = jest.fn();
  render(<ConfirmationHost />);
  await act(
    async () => void requestConfirmation({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onAnswer),
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  if (Platform.OS === 'ios') {
    const { visible, onDismiss } = screen.UNSAFE_getByType(Modal).props;
    expect(visible).toBe(false);
    expect(onAnswer).not.toHaveBeenCalled();
    await act(async () => onDismiss());
  }

  expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
