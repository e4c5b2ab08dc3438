export const PictureScreen = () => null;
