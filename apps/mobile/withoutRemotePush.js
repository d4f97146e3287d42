const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * All notifications are local, but expo-notifications prepares for a vendor's. On iOS that takes
 * an entitlement which a free Apple account cannot sign. On Android, Crashlytics' project would
 * register each phone with Firebase Cloud Messaging. List this before it, so that it runs after.
 */
module.exports = function withoutRemotePush(config) {
  const unentitled = withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
  return withAndroidManifest(unentitled, (project) => {
    const application = getMainApplicationOrThrow(project.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return project;
  });
};
