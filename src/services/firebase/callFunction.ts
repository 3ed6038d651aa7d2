import { httpsCallable, type Functions } from 'firebase/functions';

import { runRequest } from './runRequest';

type FunctionName = 'createTeam' | 'joinTeam' | 'removeMember' | 'deleteRecord';

export async function callFunction<Result>(
  functions: Functions,
  name: FunctionName,
  data: object,
): Promise<Result> {
  const response = await runRequest(() => httpsCallable<object, Result>(functions, name)(data));
  return response.data;
}
