import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PACK_ICONS } from '../../components/packs/packIcons';
import { SourceList } from '../../components/packs/SourceList';
import { UrgentHelpRow } from '../../components/urgentCare/UrgentHelpRow';
import type { Pack } from '../../content/pack';
import { estimateReadingMinutes } from '../../domain/packs/packLookup';
import { formatCount } from '../../domain/text/formatCount';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { space } from '../../ui/tokens';
import { LibrarySection } from './LibrarySection';
import { MarkdownBody } from './MarkdownBody';

export function PackArticle({ pack }: { pack: Pack }): ReactElement {
  return (
    <>
      <View style={styles.article}>
        <IconTile icon={PACK_ICONS[pack.id]} size={52} />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
          {pack.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" style={styles.byline}>
          {`${estimateReadingMinutes(pack)} min read · ${formatCount(pack.sources.length, 'source')} · Not reviewed by a clinician`}
        </AppText>
        <MarkdownBody markdown={pack.bodyMd} />
      </View>
      <Card>
        <UrgentHelpRow />
      </Card>
      <LibrarySection pack={pack} />
      <SourceList sources={pack.sources} />
    </>
  );
}

const styles = StyleSheet.create({
  article: { gap: space.xs, paddingHorizontal: space.xs, paddingBottom: space.md },
  title: { marginTop: space.sm },
  byline: { marginBottom: space.md },
});
