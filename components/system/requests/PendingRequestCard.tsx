import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Monitor from 'lucide-react-native/icons/monitor';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDateTime } from '@/lib/display/formatDate';
import { SPACING } from '@/lib/display/tokens';
import { describePayload, getRequestStatus } from '@/lib/features/system/requests/describeRequest';
import { enqueueRequest, type QueuedRequest } from '@/lib/storage/tables/system/requestQueue';
import { discardRequest } from '@/lib/storage/tables/system/suggestions';

const KIND_ICONS = {
  backup: CloudUpload,
  suggestion: MessageSquarePlus,
  desktopRequest: Monitor,
  verification: ReceiptText,
};

export function PendingRequestCard({ request }: { request: QueuedRequest }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, payload, createdAt, failure } = request;
  const { title, detail } = describePayload(payload);
  return (
    <Card style={{ gap: SPACING.sm, paddingBottom: SPACING.sm }}>
      <Row gap="md">
        <IconTile icon={KIND_ICONS[payload.kind]} />
        <Column shouldFill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(createdAt)}
          </AppText>
        </Column>
        {payload.kind !== 'verification' && (
          <IconButton
            label={`Discard ${title.toLowerCase()}`}
            icon={Trash}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </Row>
      <AppText color="textSecondary" numberOfLines={3}>
        {detail}
      </AppText>
      <Row justify="space-between" shouldWrap>
        <StatusChip {...getRequestStatus(request)} />
        {payload.kind === 'backup' ? (
          <TextButton label="Open" accessibilityLabel="Open backup" onPress={() => router.push('/backup')} />
        ) : (
          <TextButton
            label="Try now"
            isDisabled={!failure}
            onPress={() => void writeDatabase((connection) => enqueueRequest(connection, id, payload))}
          />
        )}
      </Row>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={`Discard this ${title.toLowerCase()}?`}
          message="It will not be sent. Your saved work is not affected."
          confirmLabel="Discard"
          onConfirm={() => {
            setIsConfirmingDiscard(false);
            void writeDatabase((connection) => discardRequest(connection, request));
          }}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}
