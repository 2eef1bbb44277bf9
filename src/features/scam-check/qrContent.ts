import type {Tone} from '../../shared/theme/palette';

export interface QrNotice {
  tone: Tone;
  title: string;
  message: string;
}

const NOTICES_BY_PATTERN: readonly [RegExp, QrNotice][] = [
  [
    /^(?:(?:bitcoin(?:cash)?|ethereum|litecoin|dogecoin|solana|tron):|(?:bc1[a-z0-9]{25,87}|0x[0-9a-f]{40}|[13T][a-z0-9]{25,34})$)/i,
    {
      tone: 'danger',
      title: 'This code sends cryptocurrency',
      message:
        'You can’t get that money back. No bank or official asks to be paid this way. If someone told you to scan it, hang up.',
    },
  ],
  [
    /^otpauth(?:-migration)?:/i,
    {
      tone: 'primary',
      title: 'This code sets up two-step sign-in',
      message: 'Keep it private. To add it, open the Codes tab.',
    },
  ],
  [
    /^wifi:/i,
    {
      tone: 'primary',
      title: 'This code joins a Wi-Fi network',
      message: 'It has no link to check. Join only if you trust the place that shows it.',
    },
  ],
];

/**
 * Explains a QR code that is neither a link nor a message. These codes can hold secrets, so their
 * text is never put in the field.
 */
export function findQrNotice(text: string): QrNotice | null {
  return NOTICES_BY_PATTERN.find(([pattern]) => pattern.test(text.trim()))?.[1] ?? null;
}
