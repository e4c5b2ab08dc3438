export const TransportScreen = () => null;
