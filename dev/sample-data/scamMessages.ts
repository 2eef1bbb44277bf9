/** Texts for trying the Check tab, by the label of their button in the control panel. */
export const SAMPLE_MESSAGES = {
  'Delivery scam':
    'Your parcel is on hold. Pay the $1.99 fee today or it will be returned: usps-redeliver.example/pay',
  'Family scam':
    'Hi Mum, I dropped my phone and this is my new number. Can you send £450 today? I need to pay a bill urgently.',
  'Fake bank link': 'https://chase.com.account-verify.example/login',
  'Real bank alert':
    'Chase: a $42.10 card purchase was made at Main Street Grocery. See your account at chase.com',
} as const;
