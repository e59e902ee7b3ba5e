import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Partial<Pick<EmptyStateProps, 'title' | 'heading' | 'message'>> {
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({ title, heading, message, onRetry, retrying }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title ?? t('common.loadFailed.title')}
      heading={heading}
      message={message ?? t('common.loadFailed.message')}
      action={{ label: t('common.retry'), icon: RotateCw, busy: retrying, onPress: () => onRetry() }}
    />
  );
}
