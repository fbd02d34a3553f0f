import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Catalogue: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Question: undefined;
  Result: { resultId: string };
  Qualification: { qualificationId: string };
  About: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

/** Works in tab screens too, where stack actions bubble up to the root stack. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
