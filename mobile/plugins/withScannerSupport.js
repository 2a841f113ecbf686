const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A handheld scanner that wakes or sleeps changes Android's `navigation` configuration. Unless the
 * app declares that it handles that, its screens start again and an open form is lost.
 */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults).$;
    const handled = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return project;
  });
