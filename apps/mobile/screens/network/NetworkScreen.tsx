export const NetworkScreen = () => null;
