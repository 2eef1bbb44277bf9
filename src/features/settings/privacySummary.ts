import type {LineSectionProps} from './components/LineSection';

/** docs/accounts.md names the code behind each statement. Change both with it. */
export const PRIVACY_SECTIONS: LineSectionProps[] = [
  {
    label: 'Stays on this phone',
    tone: 'success',
    lines: [
      {icon: 'web', text: 'Your browsing history, and which websites were blocked.'},
      {icon: 'message-text-outline', text: 'The messages and links that you ask us to check.'},
      {icon: 'email-lock', text: 'What your emails say, and the keys to your mailbox.'},
      {icon: 'key-outline', text: 'Your sign-in codes in the Codes tab.'},
      {icon: 'wifi', text: 'The names of your apps and Wi-Fi networks.'},
    ],
  },
  {
    label: 'Kept on our servers',
    tone: 'primary',
    lines: [
      {icon: 'account-outline', text: 'Your email address, and your phones with their settings.'},
      {
        icon: 'bell-outline',
        text: 'Your alerts, such as “A scam website was blocked”. They never name the website.',
      },
      {
        icon: 'email-alert-outline',
        text: 'The address of each connected mailbox. For a suspicious email: its sender, subject and why we flagged it.',
      },
      {
        icon: 'at',
        text: 'Your aliases and the real address or number they forward to. For a year, the addresses that emailed an alias, so that you can reply.',
      },
      {icon: 'database-alert-outline', text: 'The addresses we watch, and the leaks they were in.'},
      {
        icon: 'account-heart-outline',
        text: 'Your family links. A helper you confirmed sees your status, which protections are on, and your last contact.',
      },
    ],
  },
  {
    label: 'Seen, but not kept',
    tone: 'primary',
    lines: [
      {
        icon: 'cloud-search-outline',
        text: 'To check an unfamiliar website, this phone sends us a short code that thousands of websites share, never its name.',
      },
      {icon: 'at', text: 'Emails and texts to your aliases pass through us on their way to you.'},
      {
        icon: 'vpn',
        text: 'With the VPN on, our VPN server sees your internet address and which websites you connect to. It keeps no record, and holds a blocked name only until this phone collects it.',
      },
    ],
  },
];
