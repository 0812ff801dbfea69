import type { NavigatorScreenParams } from "@react-navigation/native";

import type { IncidentScope } from "../hooks/useIncidentScope";

export type TabParamList = {
  Map: undefined;
  Overhead: undefined;
  Incidents: { scope?: IncidentScope } | undefined;
  Space: undefined;
  Settings: undefined;
};

export type RootParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  Search: undefined;
  Alerts: undefined;
  About: undefined;
};

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
