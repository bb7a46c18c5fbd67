export const STACK_PROPS = { screenOptions: { headerShown: false } };

export const TAB_PROPS = {};
