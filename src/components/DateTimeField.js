import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";
import { dateTimeText } from "../utils/dates";
import { FieldFrame, SelectField } from "./Fields";

/** `value` is an ISO instant. */
export function DateTimeField({ label, value, onChange, error }) {
  const change = (event, date) => onChange(date.toISOString());

  if (Platform.OS === "ios") {
    return (
      <FieldFrame label={label} error={error}>
        <DateTimePicker
          accessibilityLabel={label}
          mode="datetime"
          value={new Date(value)}
          onValueChange={change}
          style={styles.picker}
        />
      </FieldFrame>
    );
  }

  // Android has no combined picker, so it asks for the day and then the time.
  function askDayThenTime() {
    DateTimePickerAndroid.open({
      mode: "date",
      value: new Date(value),
      maximumDate: new Date(),
      onValueChange(event, day) {
        change(event, day);
        DateTimePickerAndroid.open({ mode: "time", value: day, onValueChange: change });
      },
    });
  }
  return (
    <SelectField label={label} value={dateTimeText(value)} error={error} onPress={askDayThenTime} />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "flex-start" } });
