import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ServerError } from '@/services/server-error';
import { ServicesContext } from '@/services/services';
import { createAccountStore } from './account-store';
import { SignInForm } from './sign-in-form';
import { AccountContext } from './use-account';

it('takes the code in her inbox when the server will send no more', async () => {
  const auth = {
    requestCode: () => Promise.reject(new ServerError('too_many_tries', 'Too many tries')),
    verifyCode: async () => ({ token: 'token', accountId: 'gina' }),
  };
  const connectivity = { isOnline: () => true, subscribe: () => () => {} };
  const store = createAccountStore(auth, { read: () => null, write: async () => {} });
  render(
    <ServicesContext value={{ auth, connectivity }}>
      <AccountContext value={store}>
        <SignInForm />
      </AccountContext>
    </ServicesContext>,
  );

  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'gina@example.com');
  fireEvent.press(screen.getByText('Send me a code'));
  fireEvent.press(await screen.findByText('Enter my last code'));
  fireEvent.changeText(screen.getByLabelText('Code from the e-mail'), '123456');
  fireEvent.press(screen.getByText('Sign in'));
  await waitFor(() => expect(store.getState().account?.email).toBe('gina@example.com'));
});
