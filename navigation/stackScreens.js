import { AboutScreen } from '../screens/about/AboutScreen';
import { ActionEditorScreen } from '../screens/actionEditor/ActionEditorScreen';
import { ActionListScreen } from '../screens/actionList/ActionListScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FieldDetailScreen } from '../screens/fieldDetail/FieldDetailScreen';
import { FieldEditorScreen } from '../screens/fieldEditor/FieldEditorScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { MeasureDetailScreen } from '../screens/measures/MeasureDetailScreen';
import { MeasurePickerScreen } from '../screens/measures/MeasurePickerScreen';
import { PhotoScreen } from '../screens/photo/PhotoScreen';
import { PinPickerScreen } from '../screens/pinPicker/PinPickerScreen';
import { FarmReportScreen } from '../screens/reports/FarmReportScreen';
import { SharePdfScreen } from '../screens/reports/SharePdfScreen';
import { EditSessionScreen } from '../screens/sessionEditor/EditSessionScreen';
import { NewSessionScreen } from '../screens/sessionEditor/NewSessionScreen';
import { SessionResultScreen } from '../screens/sessionResult/SessionResultScreen';
import { GuidanceScreen } from '../screens/subtest/guidance/GuidanceScreen';
import { SubtestScreen } from '../screens/subtest/SubtestScreen';
import { TabNavigator } from './TabNavigator';

/** The stack's screens by route name. `getComponent` defers loading a screen until it opens. */
export const STACK_SCREENS = {
  About: { getComponent: () => AboutScreen },
  ActionEditor: { getComponent: () => ActionEditorScreen },
  ActionList: { getComponent: () => ActionListScreen },
  Compare: { getComponent: () => CompareScreen },
  EditSession: { getComponent: () => EditSessionScreen },
  Export: { getComponent: () => ExportScreen },
  FarmReport: { getComponent: () => FarmReportScreen },
  FieldDetail: { getComponent: () => FieldDetailScreen },
  FieldEditor: { getComponent: () => FieldEditorScreen },
  Guidance: { getComponent: () => GuidanceScreen },
  Import: { getComponent: () => ImportScreen },
  MeasureDetail: { getComponent: () => MeasureDetailScreen },
  MeasurePicker: { getComponent: () => MeasurePickerScreen },
  NewSession: { getComponent: () => NewSessionScreen },
  Photo: { getComponent: () => PhotoScreen, options: { gestureEnabled: false } },
  PinPicker: { getComponent: () => PinPickerScreen, options: { gestureEnabled: false } },
  SessionResult: {
    getComponent: () => SessionResultScreen,
    getId: ({ params }) => params.sessionId,
  },
  SharePdf: { getComponent: () => SharePdfScreen },
  // Swipe-back would capture a line drawn from the left edge.
  Subtest: { getComponent: () => SubtestScreen, options: { gestureEnabled: false } },
  Tabs: { getComponent: () => TabNavigator },
};
