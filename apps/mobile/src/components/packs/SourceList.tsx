import type { ReactElement } from 'react';

import type { PackSource } from '../../content/pack';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { LinkRow } from './LinkRow';

export function SourceList({ sources }: { sources: readonly PackSource[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Sources" />
      <Card>
        {sources.map(({ title, citation, href }) => (
          <LinkRow key={href} title={title} subtitle={citation} href={href} />
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        General information, written from these sources and not endorsed by them. No clinician has
        reviewed it, and it doesn’t replace a dental visit.
      </AppText>
    </>
  );
}
