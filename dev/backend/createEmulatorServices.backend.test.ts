import { describeBackendContract } from './contracts/backendContract';
import { connectEmulatorDevice } from './testing/testDevices';

describeBackendContract(connectEmulatorDevice);
