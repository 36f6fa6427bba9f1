import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useMemo, useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { PackRow } from '../../components/packs/PackRow';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { UrgentHelpRow } from '../../components/urgentCare/UrgentHelpRow';
import { PACK_CATEGORIES } from '../../content/packCatalog';
import { formatCount } from '../../domain/text/formatCount';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';

export function LearnScreen(): ReactElement {
  const navigation = useNavigation();
  const { packSearch } = useSharedState();
  const [query, setQuery] = useState('');

  const sections = useMemo(() => {
    if (query.trim() === '') return PACK_CATEGORIES;
    const packs = packSearch.searchPacks(query);
    return packs.length > 0 ? [{ title: formatCount(packs.length, 'result'), packs }] : [];
  }, [packSearch, query]);

  return (
    <Screen header={<ScreenHeader title="Learn" onBack={() => navigation.goBack()} />}>
      <TextField
        label="Search topics"
        isLabelHidden
        icon={Search}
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
          <Card>
            {packs.map((pack) => (
              <PackRow key={pack.id} pack={pack} />
            ))}
          </Card>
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
  );
}
