import type { StatusLabel } from '@/lib/display/figures';
import type { QueuedRequest, RequestFailure, RequestPayload } from '@/lib/storage/tables/system/requestQueue';

const FAILURE_STATUSES: Record<RequestFailure, StatusLabel> = {
  unreachable: { tone: 'amber', label: 'Offline, will retry' },
  serverBusy: { tone: 'amber', label: 'Server busy, will retry' },
  localError: { tone: 'amber', label: 'Failed, will retry' },
  serverFull: { tone: 'amber', label: 'Server full, will retry' },
  undecided: { tone: 'info', label: 'Waiting for the store' },
  refused: { tone: 'red', label: 'Not accepted' },
  conflict: { tone: 'red', label: 'Needs your decision' },
  tooLarge: { tone: 'red', label: 'Too large' },
  missingCode: { tone: 'red', label: 'Recovery code missing' },
};

export function getRequestStatus({ failure }: QueuedRequest): StatusLabel {
  return failure ? FAILURE_STATUSES[failure] : { tone: 'info', label: 'Sending' };
}

export function describePayload(payload: RequestPayload): { title: string; detail: string } {
  switch (payload.kind) {
    case 'backup':
      return { title: 'Backup', detail: 'An encrypted copy of your latest work' };
    case 'verification':
      return { title: 'Purchase check', detail: 'The store’s receipt for Premium' };
    case 'desktopRequest':
      return {
        title: 'Desktop version request',
        detail: `${payload.body.operatingSystem} · ${payload.body.company}`,
      };
    case 'suggestion':
      return { title: 'Suggestion', detail: payload.body.text };
  }
}
