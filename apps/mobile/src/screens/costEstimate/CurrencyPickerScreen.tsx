import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useUndoableForm } from '../../components/undo/useUndoableForm';
import { changeCurrency } from '../../domain/costEstimate/costEdits';
import { getDefaultCurrency } from '../../domain/costEstimate/costRepository';
import { searchCurrencies } from '../../domain/costEstimate/searchCurrencies';
import type { ScreenProps } from '../../routeTypes';
import { Divider } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TextField } from '../../ui/TextField';
import { createStyles } from '../../ui/theme';
import { layout, radius, space } from '../../ui/tokens';
import { useCostList } from './useCostList';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

export function CurrencyPickerScreen({ navigation }: ScreenProps<'CurrencyPicker'>): ReactElement {
  const styles = useStyles();
  const context = useSharedState();
  const { plan } = useCostList();
  const { submitEdit } = useUndoableForm(false);
  const [query, setQuery] = useState('');
  const [preferredCodes] = useState([
    plan.currency,
    getDefaultCurrency(context.deviceInfo.getLocale()),
    ...COMMON_CURRENCIES,
  ]);
  const options = searchCurrencies(query, preferredCodes);

  function selectCurrency(code: string): void {
    if (code === plan.currency) navigation.goBack();
    else submitEdit(() => changeCurrency(context, code));
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={<ScreenHeader title="Currency" onBack={() => navigation.goBack()} />}
    >
      <TextField
        label="Search currencies"
        isLabelHidden
        icon={Search}
        placeholder="Name or code"
        hint="Nothing is converted: 200 stays 200."
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <View style={[styles.list, options.length > 0 && styles.card]}>
        <FlashList
          data={options}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No currency found"
              message="Try its three-letter code, like EUR."
            />
          }
          renderItem={({ item: { code, name } }) => (
            <CheckRow
              role="radio"
              title={name}
              subtitle={code}
              isChecked={code === plan.currency}
              onChange={() => selectCurrency(code)}
            />
          )}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: space.md, paddingTop: 6, paddingHorizontal: layout.screenMargin },
  list: { flex: 1, marginBottom: space.sm },
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
}));
