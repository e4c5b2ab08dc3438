export const FostersScreen = () => null;
