import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { updateSection } from '@/core/reports/editing';
import { getSectionFormValues, sectionFormSchema } from '@/core/reports/forms';
import type { DirectiveReport, ReportSection } from '@/core/reports/schema';
import { getSectionTitle, isRemovable } from '@/core/reports/sections';
import { useServices } from '@/core/services';
import { useReportWriter } from '@/db/reports';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ChoiceRow, ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FormField } from '@/ui/TextField';

import { ReportForm } from './ReportForm';
import { MissingRecord, ReportLoader } from './ReportLoader';

type SectionProps = { report: DirectiveReport; section: ReportSection };

function RemoveSectionButton({ report, section }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { editReport } = useReportWriter();
  const label = `Remove ${getSectionTitle(report, section)}`;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `${label}?`,
      message: 'Its directives and compliance records are removed too.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    navigation.goBack();
    editReport(report.id, (stored) => ({
      ...stored,
      sections: stored.sections.filter(({ id }) => id !== section.id),
    }));
  }

  return <Button variant="danger" label={label} onPress={confirmRemoval} />;
}

function SectionForm({ report, section }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(sectionFormSchema),
    defaultValues: getSectionFormValues(section),
  });
  const { control } = form;
  const researchedField = useController({ control, name: 'isResearchedByUser' }).field;
  const { aircraft } = report;
  return (
    <ReportForm
      reportId={report.id}
      form={form}
      applyValues={(stored, values) => updateSection(stored, section.id, values)}
    >
      <Text role="heading" variant="subtitle">
        {getSectionTitle(report, section)}
      </Text>
      <CardList>
        {aircraft && section.product !== 'airframe' && (
          <ListRow
            leading={<Icon name="text-search" size={24} color="accent" />}
            title="Choose what’s installed"
            subtitle="Its directives are then offered for this report."
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('AircraftDirectives', {
                  aircraftId: aircraft.id,
                  product: section.product,
                }),
              )
            }
          />
        )}
        {section.listedFor === null && (
          <ChoiceRow
            role="checkbox"
            title="I researched this myself"
            subtitle="Replaces “Not researched” here and in the PDF."
            isChecked={researchedField.value}
            onPress={() => researchedField.onChange(!researchedField.value)}
          />
        )}
      </CardList>
      <FormField
        control={control}
        name="make"
        label="Make"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="model"
        label="Model"
        hint="A make or model typed here doesn’t change which directives are listed."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Row gap="md" align="flex-start">
        <FormField
          fill
          control={control}
          name="serialNumber"
          label="Serial number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          fill
          control={control}
          name="timeHr"
          label="Time in service"
          unit="h"
          keyboardType="decimal-pad"
        />
      </Row>
      {isRemovable(report, section) && <RemoveSectionButton report={report} section={section} />}
    </ReportForm>
  );
}

export function ReportSectionScreen({
  route,
}: StaticScreenProps<{ reportId: string; sectionId: string }>): ReactNode {
  return (
    <ReportLoader reportId={route.params.reportId}>
      {(report) => {
        const section = report.sections.find(({ id }) => id === route.params.sectionId);
        return section ? <SectionForm report={report} section={section} /> : <MissingRecord />;
      }}
    </ReportLoader>
  );
}
