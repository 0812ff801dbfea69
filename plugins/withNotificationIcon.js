const { withDangerousMod } = require("expo/config-plugins");
const { cp } = require("node:fs/promises");
const path = require("node:path");

/** Installs the notification icon as the Android drawable `ic_notification`, which Notifee names. */
function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, "assets/notification-icon.png"),
        path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/ic_notification.png"),
      );
      return modConfig;
    },
  ]);
}

module.exports = withNotificationIcon;
