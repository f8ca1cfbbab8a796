import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';

const SPACE_BEFORE_UNIT = /(\d) (?=%|°C|(?:kg|mm|µm|m|t|h|g|min|Nm|MJ|GJ|kPa|ppm)\b)/g;

/** Text in which a line never breaks between a number and its unit. */
export function LessonText({
  children,
  ...textProps
}: ComponentProps<typeof AppText> & { children: string }): ReactElement {
  return <AppText {...textProps}>{children.replace(SPACE_BEFORE_UNIT, '$1\u00A0')}</AppText>;
}
