import { Platform } from 'react-native';

interface PrivacySection {
  title: string;
  statements: { label: string; description: string }[];
}

const BACKUP_STATEMENT = Platform.select({
  android: 'Nothing from this app goes into your phone’s cloud backup.',
  default: 'Your scripts and audition log are part of your own iPhone backup. Takes are left out of it.',
});

export const PRIVACY_SUMMARY = 'Your voice and video stay on your phone. Nothing you do here trains AI.';

export const PRIVACY_SECTIONS: readonly PrivacySection[] = [
  {
    title: 'Stays on your phone',
    statements: [
      {
        label: 'Your voice',
        description: 'Speech recognition and the reader’s voice both run on your phone. No audio is uploaded.',
      },
      { label: 'Your takes', description: 'A take leaves your phone only when you share or save it somewhere.' },
      { label: 'Backups', description: BACKUP_STATEMENT },
    ],
  },
  {
    title: 'Sent to our server',
    statements: [
      {
        label: 'Sides, while you import them',
        description:
          'The PDF or text you import, and a PDF’s password, are read in memory and are not kept. No one else receives them. We keep the time of the import and a fingerprint that can’t be turned back into the text.',
      },
      {
        label: 'Your audition log',
        description: 'Everything in an entry, notes included, is stored so that it appears on your other phones.',
      },
      {
        label: 'Your sign-in',
        description:
          'We store your email address, and our mail provider sees it to deliver your code. If you sign in with Apple, we also store the ID and sign-in token that Apple gives us.',
      },
      {
        label: 'Your subscription',
        description:
          'The store gets your account’s random ID, and we get the receipt. We never see your payment details.',
      },
      { label: 'Your IP address', description: 'We use it only to limit repeated sign-in attempts.' },
    ],
  },
  {
    title: 'Never',
    statements: [
      { label: 'No AI training', description: 'Your scripts, rehearsals and self-tapes are never used to train AI.' },
      { label: 'No tracking', description: 'The app has no analytics, advertising or crash reporting.' },
    ],
  },
  {
    title: 'If you delete your account',
    statements: [
      {
        label: 'What we keep',
        description:
          'Your account’s random ID, so that your other phones know to erase their copies. If you subscribed, the store’s reference and dates, no longer linked to you, so that you can restore the subscription.',
      },
    ],
  },
];
