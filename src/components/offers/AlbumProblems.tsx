import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { Album } from '@/hooks/offers/useAlbum';
import { useShop } from '@/hooks/useShop';
import { LIMITS } from '@domain/limits';
import { offers as words } from '@locales/en/offers';

const LIMITS_IN_WORDS = { photos: LIMITS.photosPerOffer, megapixels: LIMITS.photoPixels / 1e6 };

const hasWords = (problem: string): problem is keyof typeof words.photoProblem =>
  problem in words.photoProblem;

/** Why files were not added and photos not uploaded. */
export function AlbumProblems({ album: { photos, refused } }: { album: Album }) {
  const { t } = useTranslation();
  const { uploads } = useShop();
  const failed = photos.flatMap(({ upload }) => (upload?.uploadState === 'failed' ? upload : []));

  function explain(causes: { problem: string | null; fileName?: string | null }[]) {
    const lines = causes.map(({ problem, fileName }) => {
      const cause = t(
        `offers.photoProblem.${problem && hasWords(problem) ? problem : 'refused'}`,
        LIMITS_IN_WORDS,
      );
      return fileName ? t('offers.photos.aboutFile', { fileName, cause }) : cause;
    });
    return [...new Set(lines)].join('\n');
  }

  return (
    <>
      {refused.length > 0 && (
        <Callout
          tone="error"
          title={t('offers.photos.refused', { count: refused.length })}
          message={explain(refused)}
        />
      )}
      {failed.length > 0 && (
        <Callout
          tone="error"
          icon={ImageOff}
          title={t('offers.uploads.failed', { count: failed.length })}
          message={explain(failed)}
        >
          <Button
            compact
            variant="ink"
            icon={RotateCw}
            label={t('offers.uploads.retry')}
            onPress={() => void uploads.retry(failed.map(({ id }) => id))}
          />
        </Callout>
      )}
    </>
  );
}
