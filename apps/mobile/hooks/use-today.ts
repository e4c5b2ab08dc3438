import { useStore } from 'zustand';
import { todayStore } from '@/stores/today';

/** The day on this phone. It rolls over at midnight with the app open. */
export const useToday = () => useStore(todayStore);
