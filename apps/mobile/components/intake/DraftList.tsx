export const DraftList = () => null;
