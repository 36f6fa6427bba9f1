import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddVisitQuestionButton } from '../../components/visitQuestions/AddVisitQuestionButton';
import type { Reading } from '../../database/schema/photoReadings';
import { findPackByConditionCode } from '../../domain/packs/packLookup';
import { describeCondition } from '../../domain/photoReadings/readingText';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';

/** The possible condition, the care task and the questions of a finished reading. */
export function ReadingAdvice({ reading }: { reading: Reading }): ReactElement {
  const navigation = useNavigation();
  const pack = reading.conditionCode ? findPackByConditionCode(reading.conditionCode) : undefined;
  return (
    <>
      <Card>
        {reading.conditionName && (
          <ListRow
            icon={Info}
            title={describeCondition(reading.conditionName)}
            subtitle={pack && `Read about ${pack.title.toLowerCase()}`}
            onPress={pack && (() => navigation.navigate('PackDetail', { packId: pack.id }))}
          />
        )}
        {reading.careTask && (
          <ListRow icon={Sparkles} title="One thing to try" subtitle={reading.careTask} />
        )}
      </Card>
      <SectionHeader title="Ask your dentist" />
      <Card>
        {reading.questions.map((question) => (
          <View key={question} style={styles.question}>
            <AppText variant="bodyStrong">{question}</AppText>
            <AddVisitQuestionButton text={question} sourceReadingId={reading.id} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
