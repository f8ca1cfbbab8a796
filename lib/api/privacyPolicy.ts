import { BACKUP_EXPIRY_MONTHS, RETAINED_REVISION_COUNT } from './schemas';

/** The text of the app's privacy screen and of the server's public page. */
export const PRIVACY_POLICY = {
  headline: {
    title: 'We cannot read your plant data',
    text: 'Ironstave has no account, no analytics and no advertising network.',
  },
  sent: {
    title: 'What leaves your phone',
    items: {
      backup: {
        title: 'Backup, once you make one',
        text: `An encrypted copy of your work under a random id. We see its size and time, and keep the last ${RETAINED_REVISION_COUNT} until you delete them. The app checks in once a month. We delete a backup that no phone has asked about for ${BACKUP_EXPIRY_MONTHS} months.`,
      },
      suggestion: {
        title: 'A suggestion that you send',
        text: 'Your text and which screen it is about, without furnace names or values.',
      },
      desktopRequest: {
        title: 'A desktop request that you send',
        text: 'Your name, email, company, type of computer and note. We keep them to answer you.',
      },
      receipt: {
        title: 'Your Premium receipt',
        text: 'We check it with Apple or Google after purchase and then weekly. We do not keep it or see your card.',
      },
      updateCheck: {
        title: 'The update check',
        text: 'The app asks for the latest version number and sends none of your data.',
      },
    },
    note: 'Our server sees your internet address with each request. It uses it to limit abuse and does not log it.',
  },
  kept: {
    title: 'What we never receive',
    items: {
      recoveryCode: { title: 'Your recovery code', text: 'It is kept in your phone’s secure storage.' },
      files: {
        title: 'Reports and imported files',
        text: 'They are made and read on your phone, and go only where you share them.',
      },
      furnaceFiles: {
        title: 'Furnace files that you send',
        text: 'They go from your phone through the app that you choose. They hold the furnace’s data and the names on its entries. They are not encrypted, so anyone who gets one can read it.',
      },
    },
  },
};
