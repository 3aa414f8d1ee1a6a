const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

const defineAccent = (value) => (config) => {
  config.modResults = Colors.assignColorValue(config.modResults, { name: 'accent', value });
  return config;
};

function applyAccent(config) {
  const item = { add: true, parent: Styles.getAppThemeGroup(), name: 'colorAccent', value: '@color/accent' };
  config.modResults = Styles.assignStylesValue(config.modResults, item);
  return config;
}

/** Android's alerts, date and time pickers and text cursor take the theme's accent, which Expo has no setting for. */
module.exports = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, defineAccent(light)],
    [withAndroidColorsNight, defineAccent(dark)],
    [withAndroidStyles, applyAccent],
  ]);
