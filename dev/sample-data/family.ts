/** What the control panel can make a sample relative do, by button label. */
export const RELATIVE_ACTIONS = {
  'Relative opens a blocked site': 'blockOverridden',
  'Relative installs a remote app': 'remoteControlApp',
  'Relative stops Safe Mode': 'stopSafeMode',
  'Relative is silent for 3 days': 'loseContact',
  'Relative signs out': 'signOut',
  'Relative is protected again': 'recover',
} as const;
export type RelativeAction = (typeof RELATIVE_ACTIONS)[keyof typeof RELATIVE_ACTIONS];
