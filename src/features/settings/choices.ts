export const COLOR_SCHEME_OPTIONS = [
  {value: 'system', title: 'Same as phone', icon: 'theme-light-dark'},
  {value: 'light', title: 'Light', icon: 'white-balance-sunny'},
  {value: 'dark', title: 'Dark', icon: 'weather-night'},
] as const;

export const NOTIFICATION_LEVEL_OPTIONS = [
  {
    value: 'critical',
    title: 'Dangers only',
    subtitle: 'Data leaks, scam emails and dangerous apps',
    icon: 'alert-octagon',
    tone: 'danger',
  },
  {
    value: 'warn',
    title: 'Warnings and dangers',
    subtitle: 'Also unsafe Wi-Fi and risky apps. We recommend this.',
    icon: 'alert',
    tone: 'warning',
  },
  {
    value: 'info',
    title: 'Everything',
    subtitle: 'Also news that can wait',
    icon: 'bell',
    tone: 'primary',
  },
] as const;

export function findOptionTitle<Value>(
  options: readonly {value: Value; title: string}[],
  value: Value,
): string | undefined {
  return options.find(option => option.value === value)?.title;
}
