import type { SignInInput } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

/** Sign in or Sign up. What was typed in one carries over to the other. */
export function Welcome(): ReactElement {
  const [{ isNew, typed }, setState] = useState({
    isNew: false,
    typed: { email: '', password: '' },
  });
  const Screen = isNew ? SignUp : SignIn;
  return (
    <Screen
      typed={typed}
      onSwitch={({ email, password }: SignInInput) =>
        setState({ isNew: !isNew, typed: { email, password } })
      }
    />
  );
}
