// In a browser the stack collapses the screens that it covers, and their lists lose their place.
// Under a transparent modal they keep their layout, so they are hidden here instead.
export const stackOptions = ({ navigation }) => ({
  headerShown: false,
  presentation: "transparentModal",
  contentStyle: { contentVisibility: navigation.isFocused() ? "visible" : "hidden" },
});
