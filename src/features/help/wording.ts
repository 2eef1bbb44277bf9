export const CONTACT_TEXTS = {
  trusted_person: {
    title: 'Someone I trust',
    icon: 'account-heart',
    introduction: 'Choose a relative or friend you can ask when something feels wrong.',
    nameLabel: 'Their name',
    warning: 'Never save the number of someone who phoned or messaged you out of the blue.',
  },
  bank: {
    title: 'My bank',
    icon: 'bank',
    introduction:
      'Save the real number. Then you can hang up on any caller and check for yourself.',
    nameLabel: 'Name of the bank',
    warning: 'Copy the number from the back of your bank card, never from a message or a caller.',
  },
} as const;
