import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParamList = {
  Map: undefined;
  Overhead: undefined;
  Incidents: { scope?: "near-me" | "in-view" | "worldwide" } | undefined;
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
