import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { Root } from "./src/navigation/Root";
import { layout, paperTheme } from "./src/theme";

export default function App() {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <Root />
            </ErrorBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
