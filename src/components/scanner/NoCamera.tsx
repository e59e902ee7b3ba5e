import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { CameraProblem } from '@/hooks/scanner/useCameraAccess';
import { openSystemSettings } from '@/services/systemSettings';

/** Why there is no picture, and how to get one. */
export function NoCamera({ problem, onRetry }: { problem: CameraProblem; onRetry: () => void }) {
  const { t } = useTranslation();
  const openSettings = problem === 'denied' && openSystemSettings;
  const allowIt = openSettings ? 'allowInSettings' : 'allowInBrowser';
  return (
    <Callout
      tone="warning"
      icon={CameraOff}
      title={t(`scanner.camera.${problem}`)}
      message={t(`scanner.camera.${problem === 'denied' ? allowIt : 'maybeInUse'}`)}
    >
      <Button
        compact
        variant="ink"
        label={t(openSettings ? 'scanner.camera.openSettings' : 'common.retry')}
        onPress={openSettings || onRetry}
      />
    </Callout>
  );
}
