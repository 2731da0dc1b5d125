import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DirectiveFooter } from '@/components/DirectiveFooter';
import { formatCount, joinFacts } from '@/core/format';
import { addDirective } from '@/core/reports/editing';
import type { DirectiveReport } from '@/core/reports/schema';
import { containsDirective, listItems, type ListedDirective } from '@/core/reports/sections';
import { useReports, useReportWriter } from '@/db/reports';
import { Badge } from '@/ui/Badge';
import { CardList } from '@/ui/Card';
import { playSuccessHaptic } from '@/ui/haptics';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { BottomBar, ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/Toast';

/** The directive is passed whole so that adding works offline. `newReport` is not yet stored. */
type AddToReportScreenProps = StaticScreenProps<{
  directive: ListedDirective;
  newReport: DirectiveReport;
}>;

export function AddToReportScreen({ route }: AddToReportScreenProps): ReactNode {
  const { directive, newReport } = route.params;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { records: reports } = useReports();
  const { saveReport, editReport } = useReportWriter();

  function confirmAddition({ id, title }: DirectiveReport): void {
    playSuccessHaptic();
    navigation.goBack();
    showToast({
      message: `Added to “${title}”`,
      action: { label: 'Open', onPress: () => navigation.navigate('Report', { reportId: id }) },
    });
  }

  function addToReport(report: DirectiveReport): void {
    // The serial label holds only for the aircraft whose list the directive came from.
    const isSameAircraft =
      report.aircraft?.id === newReport.aircraft?.id &&
      report.aircraft?.serialNumber === newReport.aircraft?.serialNumber;
    const addedDirective = isSameAircraft ? directive : { ...directive, serialMatch: null };
    editReport(
      report.id,
      (stored) => addDirective(stored, addedDirective),
      () => confirmAddition(report),
    );
  }

  return (
    <>
      <ScrollScreen>
        <Column>
          <Text role="heading" variant="identifierHeading">
            {directive.number}
          </Text>
          <Text color="textSecondary">{directive.subject}</Text>
        </Column>
        <CardList>
          <ListRow
            leading={<IconTile icon="plus" />}
            title="New report"
            titleColor="accent"
            subtitle={newReport.tailNumber && `For ${newReport.tailNumber}`}
            hasChevron={false}
            onPress={() =>
              saveReport(addDirective(newReport, directive), () => confirmAddition(newReport))
            }
          />
        </CardList>
        {reports.length > 0 && (
          <Section title="Your reports">
            <CardList>
              {reports.map((report) => (
                <ListRow
                  key={report.id}
                  leading={<IconTile icon="clipboard-check-outline" />}
                  title={report.title}
                  subtitle={joinFacts(
                    report.tailNumber,
                    formatCount(listItems(report).length, 'directive'),
                  )}
                  trailing={
                    containsDirective(report, directive.id) && (
                      <Badge tone="success" label="Added" />
                    )
                  }
                  hasChevron={false}
                  onPress={() => addToReport(report)}
                />
              ))}
            </CardList>
          </Section>
        )}
      </ScrollScreen>
      <BottomBar>
        <DirectiveFooter />
      </BottomBar>
    </>
  );
}
