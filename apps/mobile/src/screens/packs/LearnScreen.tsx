import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { PackRow } from '../../components/packs/PackRow';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { UrgentHelpRow } from '../../components/urgentCare/UrgentHelpRow';
import type { Pack, PackId } from '../../content/pack';
import { PACK_CATEGORIES } from '../../content/packCatalog';
import { getPack } from '../../domain/packs/packLookup';
import { formatCount } from '../../domain/text/formatCount';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';
import { createStyles } from '../../ui/theme';
import { PackArticle } from './PackArticle';

export function LearnScreen({ navigation }: ScreenProps<'Learn'>): ReactElement {
  const styles = useStyles();
  const { isWide } = useAppWindow();
  const { packSearch } = useSharedState();
  const [query, setQuery] = useState('');
  const [selectedPackId, setSelectedPackId] = useState<PackId>('brushing');

  const sections = useMemo(() => {
    if (query.trim() === '') return PACK_CATEGORIES;
    const packs = packSearch.searchPacks(query);
    return packs.length > 0 ? [{ title: formatCount(packs.length, 'result'), packs }] : [];
  }, [packSearch, query]);

  function renderPackRow(pack: Pack): ReactElement {
    if (!isWide) return <PackRow key={pack.id} pack={pack} />;
    const isSelected = pack.id === selectedPackId;
    return (
      <View key={pack.id} style={isSelected && styles.selectedRow}>
        <PackRow pack={pack} isSelected={isSelected} onPress={() => setSelectedPackId(pack.id)} />
      </View>
    );
  }

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.mainPane}>
        <Screen header={<ScreenHeader title="Learn" onBack={() => navigation.goBack()} />}>
          <TextField
            label="Search topics"
            isLabelHidden
            placeholder="Search topics"
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
          <UrgentHelpCard text={query} />
          {query.trim() === '' && (
            <Card>
              <UrgentHelpRow />
            </Card>
          )}
          {sections.map(({ title, packs }) => (
            <Fragment key={title}>
              <SectionHeader title={title} />
              <Card>{packs.map(renderPackRow)}</Card>
            </Fragment>
          ))}
          {sections.length === 0 && (
            <EmptyState
              icon={SearchX}
              title="No topic found"
              message="Try another word, or save it as a question for your dentist."
            >
              <Button
                label="Add to visit questions"
                onPress={() => navigation.navigate('VisitQuestionEditor', { initialText: query })}
              />
              <Button label="Show all topics" variant="text" onPress={() => setQuery('')} />
            </EmptyState>
          )}
        </Screen>
      </View>
      {isWide && (
        <View style={styles.mainPane}>
          <Screen key={selectedPackId}>
            <PackArticle pack={getPack(selectedPackId)} />
          </Screen>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '40%',
    minWidth: 320,
    maxWidth: 420,
    borderEndWidth: 1,
    borderColor: colors.divider,
  },
  mainPane: { flex: 1 },
  selectedRow: { backgroundColor: colors.surfaceSelected },
}));
