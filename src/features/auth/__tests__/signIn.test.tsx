import {screen, userEvent} from '@testing-library/react-native';
import {renderSignedOutApp} from '../../../__tests__/support/renderApp';

const EMAIL = 'ruth@mail.example';

async function submitEmail(text: string) {
  await userEvent.paste(screen.getByLabelText('Your email address'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Email me a code'}));
}

async function submitCodeRefusedWith(details: object) {
  const {services} = await renderSignedOutApp();
  services.backend.call.mockResolvedValueOnce({resend_after_seconds: 30});
  await submitEmail(EMAIL);
  services.backend.call.mockRejectedValueOnce({details});
  await userEvent.paste(await screen.findByLabelText('6-digit code'), '123456');
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

it('explains an incomplete address', async () => {
  await renderSignedOutApp();

  await submitEmail('ruth@mail');

  expect(await screen.findByText(/Enter a whole email address/)).toBeVisible();
});

it('keeps the address and asks for a retry when the server is unreachable', async () => {
  await renderSignedOutApp();

  await submitEmail(EMAIL);

  expect(await screen.findByText(/couldn’t reach Porchlight/)).toBeVisible();
  expect(screen.getByLabelText('Your email address')).toHaveDisplayValue(EMAIL);
});

it('continues to the code when one was sent a moment ago', async () => {
  const {services} = await renderSignedOutApp();
  const details = {reason: 'resend_cooldown', retry_after_seconds: 20};
  services.backend.call.mockRejectedValueOnce({details});

  await submitEmail(EMAIL);

  expect(await screen.findByText(/ask again in 20 seconds/)).toBeVisible();
});

it.each([
  [{reason: 'code_incorrect', remaining_attempts: 4}, 'Code incorrect. 4 tries left.'],
  [
    {reason: 'code_locked', retry_after_seconds: 541},
    'Too many wrong codes. Try again in 10 minutes.',
  ],
  [{reason: 'code_expired'}, 'That code no longer works. Ask for a new one.'],
])('explains the refusal %j', async (details, expectedMessage) => {
  await submitCodeRefusedWith(details);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('offers no new code until a lock has ended', async () => {
  await submitCodeRefusedWith({reason: 'code_locked', retry_after_seconds: 590});

  expect(await screen.findByText(/ask again in 10 minutes/)).toBeVisible();
});
