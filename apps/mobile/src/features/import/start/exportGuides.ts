import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Tone } from '../../../theme/tones';

export interface ExportGuide {
  appName: string;
  steps: string[];
}

export interface ExportGuideGroup {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  guides: ExportGuide[];
}

const SAVE_STEP = 'Save the file to your phone, then choose it here.';

const STRENGTH_GUIDES: ExportGuide[] = [
  { appName: 'Strong', steps: ['Open Profile, then Settings.', 'Tap Export Workouts.', SAVE_STEP] },
  {
    appName: 'Hevy',
    steps: [
      'Open Profile, then Settings.',
      'Tap Export & Import Data, then Export Workouts.',
      SAVE_STEP,
    ],
  },
  {
    appName: 'FitNotes',
    steps: [
      'Open Settings, then Spreadsheet Export.',
      'Choose Workout Data or Body Tracker.',
      SAVE_STEP,
    ],
  },
  { appName: 'Fitbod', steps: ['Open Log, then Settings.', 'Tap Export Workout Data.', SAVE_STEP] },
];

const ENDURANCE_GUIDES: ExportGuide[] = [
  {
    appName: 'Garmin Connect',
    steps: [
      'On the Garmin Connect website, open Activities, then All Activities.',
      'Scroll until your oldest activity shows, then choose Export CSV.',
      SAVE_STEP,
    ],
  },
  {
    appName: 'Strava',
    steps: [
      'On the Strava website, open Settings, then My Account.',
      'Choose to download your account, and request your archive.',
      'Unzip the archive from the email, then choose activities.csv here.',
    ],
  },
];

const FOOD_GUIDES: ExportGuide[] = [
  {
    appName: 'MyFitnessPal',
    steps: [
      'Open More, then Nutrition.',
      'Tap Export and choose the dates. This needs MyFitnessPal Premium.',
      'Unzip the download from the email, then choose the nutrition or measurement file here.',
    ],
  },
  {
    appName: 'Cronometer',
    steps: [
      'On the Cronometer website, open your account settings.',
      'Choose Export Data, then Food & Recipe Entries or Biometrics.',
      SAVE_STEP,
    ],
  },
  {
    appName: 'Lose It',
    steps: [
      'Sign in on the Lose It website.',
      'Open loseit.com/export/data.',
      'Unzip the download, then choose food-logs.csv or weights.csv here.',
    ],
  },
];

const BODY_AND_SLEEP_GUIDES: ExportGuide[] = [
  {
    appName: 'Withings',
    steps: [
      'Open Profile, then Settings.',
      'Tap Export All Health Data.',
      'Unzip the download from the email, then choose weight.csv or sleep.csv here.',
    ],
  },
  {
    appName: 'Fitbit',
    steps: [
      'On the Fitbit website, open Settings, then Data Export.',
      'Choose Body or Sleep, and the CSV format.',
      SAVE_STEP,
    ],
  },
  {
    appName: 'Whoop',
    steps: [
      'Open More, then App Settings.',
      'Tap Data Export.',
      'Unzip the download from the email, then choose sleeps.csv or workouts.csv here.',
    ],
  },
  {
    appName: 'Oura',
    steps: [
      'On the Oura website, open Trends.',
      'Choose Download Data, and include the sleep values.',
      SAVE_STEP,
    ],
  },
];

const OTHER_GUIDES: ExportGuide[] = [
  {
    appName: 'Workout Meal Log',
    steps: [
      'Open Profile, then Download all data.',
      'Unzip the download.',
      'Choose its CSV files here, one after another.',
    ],
  },
  {
    appName: 'Any spreadsheet',
    steps: [
      'Name the columns in the first row, and give every row a date.',
      'Save the sheet as CSV UTF-8.',
      'Choose the file here, then match its columns.',
    ],
  },
];

export const EXPORT_GUIDE_GROUPS: ExportGuideGroup[] = [
  { title: 'Strength', icon: Dumbbell, tone: 'training', guides: STRENGTH_GUIDES },
  { title: 'Runs and rides', icon: Footprints, tone: 'training', guides: ENDURANCE_GUIDES },
  { title: 'Food', icon: Utensils, tone: 'calories', guides: FOOD_GUIDES },
  { title: 'Sleep and weight', icon: Moon, tone: 'sleep', guides: BODY_AND_SLEEP_GUIDES },
  { title: 'Other files', icon: FileSpreadsheet, tone: 'neutral', guides: OTHER_GUIDES },
];
