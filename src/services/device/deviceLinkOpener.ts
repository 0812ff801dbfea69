import * as Linking from "expo-linking";
import * as WebBrowser from "expo-web-browser";

import type { LinkOpener } from "../LinkOpener";

export const deviceLinkOpener: LinkOpener = {
  async openWebPage(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  async openExternalApp(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
