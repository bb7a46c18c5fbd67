// The shared controls, bound by `name` to a form from `useEntryForm`.
import { Field } from "@tanstack/react-form";
import { View } from "react-native";
import { EntryField } from "../../components/Fields";
import { layout } from "../../theme";

const errorOf = ({ meta }) => (meta.isTouched ? meta.errors[0] : undefined);

export function FormEntry({ form, name, ...props }) {
  function register(input) {
    form.inputs.set(name, input);
  }
  return (
    <Field form={form.api} name={name}>
      {({ state, handleChange }) => (
        <EntryField
          ref={register}
          entry={state.value}
          units={form.units}
          error={errorOf(state)}
          onChangeText={handleChange}
          {...props}
        />
      )}
    </Field>
  );
}

/** For any control that takes `value`, `onChange` and `error`. */
export function FormControl({ form, name, as: Control, ...props }) {
  return (
    <Field form={form.api} name={name}>
      {({ state, handleChange }) => (
        <Control value={state.value} onChange={handleChange} error={errorOf(state)} {...props} />
      )}
    </Field>
  );
}

/** A set of fields side by side or, with `stacked`, one under another. */
export function FormEntries({ form, fields, path = "", of, hints = {}, stacked, children }) {
  const entries = Object.entries(fields).map(([name, field]) => (
    <FormEntry
      key={name}
      form={form}
      name={path + name}
      field={field}
      of={of}
      hint={hints[name]}
      style={!stacked && layout.column}
    />
  ));
  if (stacked) return entries;
  return (
    <View style={layout.columns}>
      {entries}
      {children}
    </View>
  );
}
