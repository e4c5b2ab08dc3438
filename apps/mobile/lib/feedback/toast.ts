import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { feelOutcome } from './haptics';

const GLANCE_MS = 2_500;
const READ_AND_ACT_MS = 9_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  type: 'success' | 'danger';
  actions: ToastAction[];
}

function show(toast: Toast): void {
  const brief = toast.type === 'success' && toast.actions.length === 0;
  showMessage({ ...toast, duration: brief ? GLANCE_MS : READ_AND_ACT_MS });
  feelOutcome(toast.type === 'success');
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export const toastDone = (message: string, ...actions: ToastAction[]) =>
  show({ message, type: 'success', actions });

export const toastProblem = (message: string, ...actions: ToastAction[]) =>
  show({ message, type: 'danger', actions });
