// Android ignores `userInterfaceStyle` without expo-system-ui. In dark mode the template's DayNight
// theme would put a dark window and dark date pickers into this light app.
const { withAndroidStyles } = require("expo/config-plugins");

module.exports = (config) =>
  withAndroidStyles(config, (styled) => {
    const appTheme = styled.modResults.resources.style.find(({ $ }) => $.name === "AppTheme");
    appTheme.$.parent = "Theme.AppCompat.Light.NoActionBar";
    return styled;
  });
