import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';
import type { Upload } from '@/sync/photos/upload';

import { UploadProgress } from './UploadProgress';

/** Tells in the list that an offer's photos are on their way, or stuck. */
export function UploadMark({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pending = uploads.filter(({ uploadState }) => uploadState === 'pending');
  const failed = uploads.length - pending.length;

  return (
    <View style={styles.mark}>
      {pending[0] && (
        <>
          <UploadProgress photoId={pending[0].id} />
          <Text variant="caption" tone="muted">
            {t('offers.uploads.pending', { count: pending.length })}
          </Text>
        </>
      )}
      {failed > 0 && (
        <Badge
          tone="danger"
          icon={ImageOff}
          label={t('offers.uploads.failed', { count: failed })}
          style={styles.badge}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  mark: { gap: space.xs, paddingTop: space.xs },
  badge: { alignSelf: 'flex-start' },
}));
