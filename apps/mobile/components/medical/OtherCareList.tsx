export const OtherCareList = () => null;
