import type { Role } from '@ospiva/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CodeScreen } from '@/screens/auth/code-screen';
import { EmailScreen } from '@/screens/auth/email-screen';
import { ProfileSetUpScreen } from '@/screens/auth/profile-set-up-screen';
import { RoleChoiceScreen } from '@/screens/auth/role-choice-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';

import { useStackOptions } from './stack-options';

export type SignInRoutes = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string; justSent?: boolean };
};
export type SetUpRoutes = { RoleChoice: undefined; ProfileSetUp: { role: Role } };

const SignIn = createNativeStackNavigator<SignInRoutes>();
const SetUp = createNativeStackNavigator<SetUpRoutes>();

export function SignInNavigator(): ReactNode {
  return (
    <SignIn.Navigator screenOptions={useStackOptions()}>
      <SignIn.Screen name="Welcome" component={WelcomeScreen} />
      <SignIn.Screen name="Email" component={EmailScreen} />
      <SignIn.Screen name="Code" component={CodeScreen} />
    </SignIn.Navigator>
  );
}

export function SetUpNavigator(): ReactNode {
  return (
    <SetUp.Navigator screenOptions={useStackOptions()}>
      <SetUp.Screen name="RoleChoice" component={RoleChoiceScreen} />
      <SetUp.Screen name="ProfileSetUp" component={ProfileSetUpScreen} />
    </SetUp.Navigator>
  );
}
