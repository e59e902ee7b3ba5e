import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import PackageCheck from 'lucide-react-native/icons/package-check';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';

import type { Step } from '@domain/statusTable';

export const STEP_ICONS: Record<Step, LucideIcon> = {
  confirmed: Check,
  ready: PackageCheck,
  collected: HandHelping,
  cancelled: X,
  no_show: UserX,
};
