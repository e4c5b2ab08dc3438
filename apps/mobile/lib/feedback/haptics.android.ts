import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// Every Android has these three, and unlike its vibrator they obey the user's touch settings.
const { Clock_Tick, Context_Click, Long_Press } = AndroidHaptics;

export const feelChoice = () => void performAndroidHapticsAsync(Clock_Tick);

export const feelOutcome = (worked: boolean) =>
  void performAndroidHapticsAsync(worked ? Context_Click : Long_Press);
