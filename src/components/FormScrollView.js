import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Keeps the focused field and its message above the keyboard. */
export const FormScrollView = (props) => <KeyboardAwareScrollView bottomOffset={64} {...props} />;
