import { AddToReportScreen } from '@/screens/report/AddToReportScreen';
import { ReportBulkEditScreen } from '@/screens/report/ReportBulkEditScreen';
import { ReportDetailsScreen } from '@/screens/report/ReportDetailsScreen';
import { ReportItemScreen } from '@/screens/report/ReportItemScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import { ReportSectionScreen } from '@/screens/report/ReportSectionScreen';
import { ReportUpdatesScreen } from '@/screens/report/ReportUpdatesScreen';

export const reportScreens = {
  Report: { screen: ReportScreen, linking: 'reports/:reportId', options: { title: 'Report' } },
  ReportDetails: { screen: ReportDetailsScreen, options: { title: 'Report Details' } },
  ReportSection: { screen: ReportSectionScreen, options: { title: 'Section' } },
  ReportItem: { screen: ReportItemScreen, options: { title: 'Compliance' } },
  ReportBulkEdit: { screen: ReportBulkEditScreen, options: { title: 'Mark Several' } },
  ReportUpdates: { screen: ReportUpdatesScreen, options: { title: 'Since Saved' } },
  AddToReport: { screen: AddToReportScreen, options: { title: 'Add to Report' } },
};
