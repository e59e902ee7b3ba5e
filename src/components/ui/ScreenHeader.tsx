import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { size } from '@/constants/spacing';
import { TIGHT_TEXT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/useGoBack';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  /** Adds a back button, which leads here when there is no history. */
  back?: Href;
  actions?: ReactNode;
}

function BackButton({ fallback }: { fallback: Href }) {
  const { t } = useTranslation();
  const goBack = useGoBack(fallback);
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />;
}

export function ScreenHeader({ title, eyebrow, back, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  const narrow = useWindowDimensions().width < size.narrow;
  const isTab = !back && !eyebrow;
  return (
    <View style={[styles.header, isTab && styles.wrapping]}>
      {!!back && <BackButton fallback={back} />}
      <View style={isTab ? styles.word : styles.lines}>
        {!!eyebrow && (
          <Text variant="caption" tone="muted">
            {eyebrow}
          </Text>
        )}
        <Text
          variant={isTab && !narrow ? 'title' : 'heading'}
          heading={1}
          numberOfLines={2}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {title}
        </Text>
      </View>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  // A tab's title is one word that must not break, so its actions move to a second line instead.
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  word: { flexGrow: 1, maxWidth: '100%' },
  lines: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
