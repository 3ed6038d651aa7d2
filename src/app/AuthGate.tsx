import type { ReactElement } from 'react';

import { AccountGate } from './AccountGate';
import { AuthNavigator } from './AuthNavigator';
import { LaunchScreen } from './LaunchScreen';
import { useSignedInUser } from './useSignedInUser';

export function AuthGate(): ReactElement {
  const user = useSignedInUser();
  if (user === 'loading') return <LaunchScreen />;
  return user ? <AccountGate key={user.id} user={user} /> : <AuthNavigator />;
}
