import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const STATE_LOOKS = {
  offline: { icon: CloudOff, tone: 'ink' },
  sending: { icon: RefreshCw, tone: 'ink' },
  current: { icon: CloudCheck, tone: 'success' },
} as const;

export const NOTICE_LOOKS = {
  goodsOut: { icon: CircleAlert, tone: 'danger' },
  overruled: { icon: TriangleAlert, tone: 'warning' },
  repeat: { icon: CheckCheck, tone: 'info' },
} as const;

export function stateOf(offline: boolean, unsent: number): keyof typeof STATE_LOOKS {
  if (offline) return 'offline';
  return unsent > 0 ? 'sending' : 'current';
}
