import { ProgressBar } from '@/components/ui/ProgressBar';
import { useUploadProgress } from '@/hooks/offers/useUploads';

/** On its own, so that nothing else redraws as the bytes go out. */
export function UploadProgress({ photoId }: { photoId: string }) {
  return <ProgressBar value={useUploadProgress(photoId)} />;
}
