import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const feelChoice = () => void selectionAsync();

/** Tells someone whose eyes are on a dog whether their save worked. */
export const feelOutcome = (worked: boolean) =>
  void notificationAsync(NotificationFeedbackType[worked ? 'Success' : 'Error']);
