export const HeartwormAlerts = () => null;
