import type { ReactNode } from 'react';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ContactsScreen } from '../screens/help/ContactsScreen';
import { PrivacyPolicyScreen } from '../screens/help/PrivacyPolicyScreen';
import { Stack, STACK_OPTIONS, StackContainer } from './StackContainer';

export function SignedOutNavigator({
  isSessionExpired,
}: {
  isSessionExpired: boolean;
}): ReactNode {
  return (
    <StackContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn">
          {() => <SignInScreen isSessionExpired={isSessionExpired} />}
        </Stack.Screen>
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
      </Stack.Navigator>
    </StackContainer>
  );
}
