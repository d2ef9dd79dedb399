// One import an icon, because Metro would bundle the whole set from the package's index.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import type { Tone } from './Text';
import { usePalette } from './theme';

const ICONS = {
  add: Plus,
  back: ArrowLeft,
  check: Check,
  close: X,
  copy: Copy,
  corner: CornerDownRight,
  delete: Trash2,
  down: ArrowDown,
  edit: Pencil,
  file: FileText,
  fit: Maximize,
  fold: ChevronUp,
  more: EllipsisVertical,
  next: ChevronRight,
  paste: ClipboardPaste,
  previous: ChevronLeft,
  redo: Redo2,
  rename: Tag,
  search: Search,
  settings: Settings,
  share: Share2,
  subtract: Minus,
  undo: Undo2,
  unfold: ChevronDown,
  up: ArrowUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

export const Icon = memo(function Icon({ name, tone = 'accent' }: { name: IconName; tone?: Tone }) {
  const Glyph = ICONS[name];
  return <Glyph size={22} color={usePalette()[tone]} aria-hidden />;
});
