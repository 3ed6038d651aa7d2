import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinates, Position } from '@/domain/records';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  PasswordReset: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type TabRoutes = {
  Stacks: undefined;
  Map: { center?: Coordinates } | undefined;
  Tally: undefined;
  Shipments: undefined;
  Reports: undefined;
};

export type TeamRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without `stackId` it records a new stack, in the compartment `compartmentCode` if given. */
  StackEditor: { stackId?: string; compartmentCode?: string } | undefined;
  StackDetail: { stackId: string };
  FieldPointEditor: { fieldPointId: string } | { position: Position };
  FieldPointDetail: { fieldPointId: string };
  TallyEditor: { tallyId: string };
  ProductionDetail: { compartmentId: string };
  /** Without `shipmentId` it creates a shipment, with the stack `stackId` chosen if given. */
  ShipmentEditor: { shipmentId?: string; stackId?: string } | undefined;
  ShipmentDetail: { shipmentId: string };
  Settings: undefined;
  ConversionFactors: undefined;
  TreeVolumes: { diameterClassCm?: number } | undefined;
  Members: undefined;
  Compartments: undefined;
  SyncStatus: undefined;
};

export type TeamScreenProps<Name extends keyof TeamRoutes> = NativeStackScreenProps<
  TeamRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`.
    interface RootParamList extends TeamRoutes {}
  }
}
