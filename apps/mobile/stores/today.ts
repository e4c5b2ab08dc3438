import { dayOf } from '@dogear/domain';
import { createStore } from 'zustand';

export const todayStore = createStore(() => dayOf(new Date()));

export const refreshToday = () => todayStore.setState(dayOf(new Date()), true);
