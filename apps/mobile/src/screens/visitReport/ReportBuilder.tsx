import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { ReportIllustration } from '../../components/visitReport/ReportIllustration';
import type { PhotoView } from '../../domain/photos/photo';
import { getVisitReport } from '../../domain/visitReport/getVisitReport';
import { listReportPairs, type ChosenPhotoIds } from '../../domain/visitReport/listReportPairs';
import { shareVisitReport } from '../../domain/visitReport/shareVisitReport';
import {
  DEFAULT_REPORT_SECTIONS,
  isReportEmpty,
  selectReportSections,
} from '../../domain/visitReport/visitReport';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { listSectionRows } from './listSectionRows';
import { ReportPairRow } from './ReportPairRow';

export function ReportBuilder({ header }: { header: ReactNode }): ReactElement {
  const context = useSharedState();
  const { navigate } = useNavigation();
  const [sections, setSections] = useState(DEFAULT_REPORT_SECTIONS);
  const [isViewIncluded, setIsViewIncluded] = useState<Partial<Record<PhotoView, boolean>>>({});
  const [chosenPhotoIds, setChosenPhotoIds] = useState<ChosenPhotoIds>({});

  const allPairs = useQuery(listReportPairs, chosenPhotoIds);
  const pairs = allPairs.filter(({ newer }) => isViewIncluded[newer.photoView] ?? true);
  const fullReport = useQuery(getVisitReport, {
    currentDate: useCurrentDate(),
    careDate: useCareDate(),
    locale: context.deviceInfo.getLocale(),
    pairs,
  });
  const report = selectReportSections(fullReport, sections);
  const sectionRows = listSectionRows(fullReport);

  // The share sheet must not open over another screen after the user has left.
  const abortControllerRef = useRef<AbortController>(null);
  useFocusEffect(useCallback(() => () => abortControllerRef.current?.abort(), []));
  const sharePdf = useAction(() => {
    abortControllerRef.current = new AbortController();
    return shareVisitReport(context, report, abortControllerRef.current.signal);
  }, 'Couldn’t make the report');

  if (sectionRows.length === 0 && allPairs.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Your report is still empty"
          message="Your report is made from your photos, watched spots, questions and care."
          illustration={<ReportIllustration />}
        >
          <Button label="Add question" onPress={() => navigate('VisitQuestionEditor')} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <Button
      icon={Share}
      label={sharePdf.isRunning ? 'Making your report' : 'Share or print PDF'}
      isLoading={sharePdf.isRunning}
      isDisabled={isReportEmpty(report)}
      onPress={sharePdf.run}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <AppText color="textSecondary">
        Choose what your dentist sees. The PDF is made on this device and goes only where you send
        it.
      </AppText>
      {sectionRows.length > 0 && (
        <Card>
          {sectionRows.map(({ section, ...row }) => (
            <CheckRow
              key={section}
              {...row}
              isChecked={sections[section]}
              onChange={(isChecked) => setSections({ ...sections, [section]: isChecked })}
            />
          ))}
        </Card>
      )}
      {allPairs.length > 0 && (
        <>
          <SectionHeader title="Photos" value="With dates and notes" />
          <Card>
            {allPairs.map((pair) => {
              const { photoView } = pair.newer;
              return (
                <ReportPairRow
                  key={photoView}
                  pair={pair}
                  isIncluded={pairs.includes(pair)}
                  onIncludedChange={(isIncluded) =>
                    setIsViewIncluded({ ...isViewIncluded, [photoView]: isIncluded })
                  }
                  onChoosePhotos={(photoIds) =>
                    setChosenPhotoIds({ ...chosenPhotoIds, [photoView]: photoIds })
                  }
                />
              );
            })}
          </Card>
        </>
      )}
    </Screen>
  );
}
