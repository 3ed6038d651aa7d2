import type { User } from '@/domain/team';
import type { AppServices } from '@/services/appServices';

import { DEMO_ACCOUNTS } from './demoAccounts';
import { installDemoLayers } from './layers/installDemoLayers';

function isDemoUser(user: User): boolean {
  return Object.values(DEMO_ACCOUNTS).some(({ email }) => email === user.email);
}

/**
 * Layers stay on the device and do not arrive by sync. So the returned services import the demo
 * layers before they report a demo user as signed in.
 */
export function withDemoLayers(services: AppServices): AppServices {
  let lastReport = Promise.resolve();

  async function prepareUser(user: User | null): Promise<void> {
    if (user && isDemoUser(user)) await installDemoLayers({ services, userId: user.id });
  }

  return {
    ...services,
    auth: {
      ...services.auth,
      subscribeToUser(listener) {
        let isSubscribed = true;
        const unsubscribe = services.auth.subscribeToUser((user) => {
          lastReport = lastReport
            .then(() => prepareUser(user))
            .catch(console.error)
            .then(() => {
              if (isSubscribed) listener(user);
            });
        });
        return () => {
          isSubscribed = false;
          unsubscribe();
        };
      },
    },
  };
}
