import Check from 'lucide-react-native/icons/check';
import Handshake from 'lucide-react-native/icons/handshake';
import PackageCheck from 'lucide-react-native/icons/package-check';
import UserX from 'lucide-react-native/icons/user-x';

export const STEP_ICONS = { confirmed: Check, ready: PackageCheck, collected: Handshake, no_show: UserX };
