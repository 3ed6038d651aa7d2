import { signUp, type ConnectDevice } from '../testing/testDevices';
import { describeAuthContract } from './authContract';
import { describeMembershipContract } from './membershipContract';
import { describePhotoAccessContract } from './photoAccessContract';
import { describePhotoStoreContract } from './photoStoreContract';
import { describePullContract } from './pullContract';
import { describeRemoteRecordsContract } from './remoteRecordsContract';
import { describeTeamApiContract } from './teamApiContract';

/** Declares the tests that the in-memory backend and the real services must both pass. */
export function describeBackendContract(connectDevice: ConnectDevice): void {
  describeAuthContract(connectDevice);
  describeTeamApiContract(connectDevice);
  describeMembershipContract(connectDevice);
  describeRemoteRecordsContract(connectDevice);
  describePullContract(connectDevice);
  describePhotoAccessContract(connectDevice);
  describePhotoStoreContract(async () => {
    const device = await signUp(connectDevice());
    const { team } = await device.teamApi.createTeam('Test District');
    return { device, teamId: team.id, uploaderId: device.user.id };
  });
}
