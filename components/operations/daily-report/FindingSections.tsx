import { Fragment, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { FindingSection } from '@/lib/features/operations/daily-report/findingSections';

/** The sections of a report that are sentences. Amber and red ones stand out, and the others share a card. */
export function FindingSections({ sections }: { sections: readonly FindingSection[] }): ReactElement {
  return (
    <>
      {sections.map(({ title, items }) => {
        const plainItems = items.filter(({ tone }) => tone === 'neutral');
        return (
          <Section key={title} title={title}>
            {items
              .filter(({ tone }) => tone !== 'neutral')
              .map((item, index) => (
                <Notice key={index} {...item} />
              ))}
            {plainItems.length > 0 && (
              <Card>
                {plainItems.map(({ text }, index) => (
                  <Fragment key={index}>
                    {index > 0 && <Divider />}
                    <AppText>{text}</AppText>
                  </Fragment>
                ))}
              </Card>
            )}
          </Section>
        );
      })}
    </>
  );
}
