import { render, screen, userEvent, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { Button } from './Button';
import { ToastProvider, ToastView, useShowToast } from './Toast';

function TestScreen({ hasModal }) {
  const showToast = useShowToast();
  return (
    <>
      <Button label="Save" onPress={() => showToast({ message: 'Save failed' })} />
      {hasModal && (
        <View aria-label="Modal">
          <ToastView isInModal />
        </View>
      )}
      <ToastView />
    </>
  );
}

async function showToastOverModal() {
  await render(<TestScreen hasModal />, { wrapper: ToastProvider });
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a toast is shown once, inside an open modal', async () => {
  await showToastOverModal();

  expect(screen.getAllByText('Save failed')).toHaveLength(1);
  expect(within(screen.getByLabelText('Modal')).getByText('Save failed')).toBeVisible();
});

test('a toast stays when the modal closes', async () => {
  await showToastOverModal();

  await screen.rerender(<TestScreen hasModal={false} />);

  expect(screen.getByText('Save failed')).toBeVisible();
});
