import { ChecksPanel, WarningsPanel } from './ChecksPanel';
import { CoursesPanel } from './CoursesPanel';
import { DigPanel } from './DigPanel';
import { MarksPanel } from './MarksPanel';
import { StepsPanel } from './StepsPanel';

export const TABS = {
  steps: { label: 'Steps', Panel: StepsPanel },
  dig: { label: 'Dig', Panel: DigPanel },
  courses: { label: 'Courses', Panel: CoursesPanel },
  marks: { label: 'Marks', Panel: MarksPanel },
  checks: { label: 'Checks', Panel: ChecksPanel },
  warnings: { label: 'Warnings', Panel: WarningsPanel },
};

export type TabName = keyof typeof TABS;
