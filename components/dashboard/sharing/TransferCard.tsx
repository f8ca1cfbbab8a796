import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { PropsWithChildren, ReactElement } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { FURNACE_EMBLEM } from '@/lib/charts/furnaceEmblem';

const PHONE_SIZE = 40;
const EMBLEM_SCALE = 0.28;

interface TransferCardProps {
  /** Which of the two phones this one is. */
  side: 'sender' | 'receiver';
  title: string;
  caption: string;
}

/** A furnace on its way between two phones, above a headline. */
export function TransferCard({
  side,
  title,
  caption,
  children,
}: PropsWithChildren<TransferCardProps>): ReactElement {
  return (
    <Card>
      <Row gap="lg" justify="center" aria-hidden>
        <Icon icon={Smartphone} size={PHONE_SIZE} color={side === 'sender' ? 'primary' : 'textSecondary'} />
        <Icon icon={ArrowRight} />
        <DrawingView drawing={FURNACE_EMBLEM} scale={EMBLEM_SCALE} />
        <Icon icon={ArrowRight} />
        <Icon icon={Smartphone} size={PHONE_SIZE} color={side === 'receiver' ? 'primary' : 'textSecondary'} />
      </Row>
      <Column gap="xs">
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
