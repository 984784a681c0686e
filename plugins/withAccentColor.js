/** Sets Android's `colorAccent`, used by picker dialogs and text cursors. The default is teal. */
import plugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles, withPlugins } =
  plugins;

const RESOURCE_NAME = 'colorAccent';

const createColorSetter = (value) => (mod) => {
  mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
    name: RESOURCE_NAME,
    value,
  });
  return mod;
};

function setThemeAttribute(mod) {
  mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: RESOURCE_NAME,
    value: `@color/${RESOURCE_NAME}`,
  });
  return mod;
}

export default function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorSetter(light)],
    [withAndroidColorsNight, createColorSetter(dark)],
    [withAndroidStyles, setThemeAttribute],
  ]);
}
