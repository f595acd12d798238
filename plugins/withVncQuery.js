const { withAndroidManifest } = require('expo/config-plugins');

const VNC_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'vnc' } }],
};

const isVncIntent = (intent) => intent.data?.some((data) => data.$['android:scheme'] === 'vnc');

/** Android 11 and later hide other apps from `canOpenURL` unless the manifest names the scheme. */
module.exports = function withVncQuery(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const queries = manifest.queries ?? [];
    if (!queries.some((query) => query.intent?.some(isVncIntent))) {
      manifest.queries = [...queries, { intent: [VNC_INTENT] }];
    }
    return modConfig;
  });
};
