const { AndroidConfig, withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

/** Android allows AsyncStorage 6 MB in all, which the kept chats alone can outgrow. */
const STORAGE_MB = 200;

const withRoomToStore = (config) =>
  withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return project;
  });

/** Every notification is local, and a free Apple account cannot sign an app that asks for remote push. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

/** A config plugin. It must be listed before expo-notifications, since the first listed has the last word. */
module.exports = (config) => withoutRemotePush(withRoomToStore(config));
