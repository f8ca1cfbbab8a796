import type { DesktopRequestRow } from '@/server/database/tables';
import type { Mail } from './outbox';

export function buildRequestNotice(request: DesktopRequestRow, adminEmail: string): Mail {
  return {
    recipient: adminEmail,
    subject: 'New Ironstave desktop request',
    body: [
      'A desktop request is waiting on the admin site.',
      '',
      `Name: ${request.name}`,
      `Email: ${request.email}`,
      `Company: ${request.company}`,
      `Computer: ${request.operatingSystem}`,
      '',
      request.note,
    ].join('\n'),
  };
}

export function buildDecisionNotice(request: DesktopRequestRow, downloadUrl: string): Mail {
  const decisionText =
    request.status === 'approved'
      ? `Your request is approved. Download Ironstave for ${request.operatingSystem} here:\n\n${downloadUrl}`
      : 'Thank you for asking. We cannot offer you the desktop version at present.';
  return {
    recipient: request.email,
    subject: 'Your request for the Ironstave desktop version',
    body: `Hello ${request.name},\n\n${decisionText}\n\nIronstave`,
  };
}
