export const viewports = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  uprightTablet: { width: 768, height: 1024 },
  tablet: { width: 1180, height: 820 },
};
