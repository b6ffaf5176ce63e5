import type { ReactElement } from 'react';

import { CountryScreen } from '@/screens/CountryScreen';
import { OtpScreen } from '@/screens/OtpScreen';
import { SignInScreen } from '@/screens/SignInScreen';

import { Flow, Stack } from './Flow';

const PATHS = { initialRouteName: 'SignIn', screens: { SignIn: '', Country: 'app/country', Otp: 'app/code' } } as const;

export function SignInFlow(): ReactElement {
  return (
    <Flow paths={PATHS}>
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="Country" getComponent={() => CountryScreen} />
      <Stack.Screen name="Otp" getComponent={() => OtpScreen} />
    </Flow>
  );
}
