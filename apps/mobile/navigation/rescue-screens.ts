import { PartnerScreen } from '@/screens/network/PartnerScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { LeaveRescueScreen } from '@/screens/settings/LeaveRescueScreen';
import { MembersScreen } from '@/screens/settings/MembersScreen';
import { RescueProfileScreen } from '@/screens/settings/RescueProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { RunFormScreen } from '@/screens/transport/RunFormScreen';
import { RunScreen } from '@/screens/transport/RunScreen';
import type { ScreenTable } from './screen-table';

export const rescueScreens: ScreenTable = {
  Run: { component: RunScreen, path: 'transport/:runId' },
  RunForm: { component: RunFormScreen, path: 'transport/plan' },
  Partner: { component: PartnerScreen, path: 'network/:rescueId' },
  Settings: { component: SettingsScreen, path: 'settings' },
  RescueProfile: { component: RescueProfileScreen, path: 'settings/rescue' },
  Members: { component: MembersScreen, path: 'settings/members' },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
  LeaveRescue: { component: LeaveRescueScreen, path: 'settings/leave' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
};
