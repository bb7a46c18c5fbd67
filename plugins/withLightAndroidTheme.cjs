// Android ignores `userInterfaceStyle` without expo-system-ui. In dark mode the template's DayNight
// theme would put a dark window and dark date pickers into this light app.
const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { getAppThemeGroup, getStyleParent } = AndroidConfig.Styles;

module.exports = (config) =>
  withAndroidStyles(config, (styled) => {
    const mainStyle = getStyleParent(styled.modResults, getAppThemeGroup());
    mainStyle.$.parent = "Theme.AppCompat.Light.NoActionBar";
    return styled;
  });
