import { renderScreen } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { z } from 'zod';
import { api } from '@/api/client';
import { enterText, pressButton } from '../../../../../test/app/user-actions';
import { FormMoneyField, FormTextField } from './form-fields';
import { FormSheet } from './form-sheet';
import { useSchemaForm } from './use-schema-form';

const schema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  priceMinor: z.number().nullable(),
});

function ExampleSheet({ onClose = () => {} }) {
  const form = useSchemaForm({
    schema,
    defaultValues: { name: '', priceMinor: null },
    onSubmit: (body) => api.post('/v1/examples', { body }),
  });
  return (
    <FormSheet form={form} title="Example" onClose={onClose}>
      <FormTextField form={form} name="name" label="Name" />
      <FormMoneyField form={form} name="priceMinor" label="Price" currency="USD" />
    </FormSheet>
  );
}

test('validates on submit, revalidates on change and submits the parsed output', async () => {
  const { api } = await renderScreen(<ExampleSheet />, { api: { 'POST /v1/examples': {} } });
  enterText('Price', '12abc');
  await pressButton('Save');
  expect(await screen.findByText('Enter a name.')).toBeVisible();
  expect(screen.getByText(/Enter an amount such as/)).toBeVisible();

  enterText('Name', ' Tea ');
  enterText('Price', '1,250.50');
  expect(screen.queryByRole('alert')).toBeNull();
  await pressButton('Save');
  await waitFor(() =>
    expect(api.getRequests('POST /v1/examples')).toMatchObject([
      { body: { name: 'Tea', priceMinor: 125050 } },
    ]),
  );
});

test('shows server errors on their field or on the form, and allows a retry', async () => {
  const { api } = await renderScreen(<ExampleSheet />);
  enterText('Name', 'Tea');
  api.handlers['POST /v1/examples'] = createProblemResponse(500, 'internal', 'Try again later.');
  await pressButton('Save');
  expect(await screen.findByText('Try again later.')).toBeVisible();

  const errors = [{ path: 'name', message: 'That name is taken.' }];
  api.handlers['POST /v1/examples'] = createProblemResponse(400, 'validation_failed', 'Invalid', {
    errors,
  });
  await pressButton('Save');
  expect(await screen.findByText('That name is taken.')).toBeVisible();
  enterText('Name', 'Coffee');
  expect(screen.queryByText('That name is taken.')).toBeNull();
});

test('asks before discarding typed text', async () => {
  const onClose = jest.fn();
  await renderScreen(<ExampleSheet onClose={onClose} />);
  enterText('Name', 'Tea');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('disables the submit button while offline, and says so in the sheet', async () => {
  const { platform } = await renderScreen(<ExampleSheet />, { offline: true });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Offline')).toBeVisible();
  act(() => platform.network.setConnected(true));
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a save that fails after its sheet was closed is shown as a toast', async () => {
  function ClosableSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return isOpen && <ExampleSheet onClose={() => setIsOpen(false)} />;
  }
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  const { platform } = await renderScreen(<ClosableSheet />, {
    api: { 'POST /v1/examples': () => response },
  });
  enterText('Name', 'Tea');
  for (const label of ['Save', 'Close', 'Discard']) await pressButton(label);
  resolveResponse(createProblemResponse(500, 'internal', 'Try again later.'));
  await waitFor(() => expect(platform.toasts.showError).toHaveBeenCalledWith('Try again later.'));
});

test('a dialog above a sheet is a second native modal only on Android', async () => {
  await renderScreen(<ExampleSheet />);
  enterText('Name', 'Tea');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
});

test('a screen reader announces a validation error', async () => {
  await renderScreen(<ExampleSheet />);
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressButton('Save');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.'),
  );
});
