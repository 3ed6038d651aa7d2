import type { AccountStore } from '@/store/accountStore';

import { createRequiredContext } from './createRequiredContext';

export const [AccountStoreContext, useAccountStore] =
  createRequiredContext<AccountStore>('AccountStoreContext');
