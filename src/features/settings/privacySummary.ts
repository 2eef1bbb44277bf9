import type {LineSectionProps} from '../../shared/components/LineSection';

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
    label: 'What we keep',
    tone: 'primary',
    lines: [
      {icon: 'account-outline', text: 'Your email address, and your phones with their settings.'},
      {
        icon: 'bell-outline',
        text: 'Your alerts. They never name a website.',
      },
      {
        icon: 'email-alert-outline',
        text: 'Your mailbox addresses, and the sender and subject of each flagged email, with our reasons.',
      },
      {
        icon: 'at',
        text: 'Your aliases and where they forward to. For a year, who emailed them, so that you can reply.',
      },
      {icon: 'database-alert-outline', text: 'The addresses we watch, and the leaks they were in.'},
      {
        icon: 'account-heart-outline',
        text: 'Who helps you, and who you help. A helper sees your status, which protections are on, and when your phone was last seen.',
      },
    ],
  },
  {
    label: 'What we see, but don’t keep',
    tone: 'primary',
    lines: [
      {
        icon: 'cloud-search-outline',
        text: 'To check a new website, we get a short code that thousands of websites share. We never get its name.',
      },
      {icon: 'at', text: 'Emails and texts to your aliases pass through us on their way to you.'},
      {
        icon: 'vpn',
        text: 'Our VPN, while it is on, sees your internet address and which websites you visit. It holds a blocked website’s name only until this phone collects it.',
      },
    ],
  },
];
