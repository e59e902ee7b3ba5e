import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef, useState, type CSSProperties, type TouchEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useRefreshing } from '@/hooks/useRefreshing';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import type { PullToRefreshProps } from './PullToRefresh';

/** How far the finger travels before letting go refreshes. */
const FULL_PULL = 110;

const FRAME: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};

/** react-native-web's RefreshControl does nothing, so this one follows the finger itself. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, space } = useTheme();
  const { refreshing, refresh } = useRefreshing(onRefresh);
  const gesture = useRef<{ x: number; y: number; pull: number } | null>(null);
  const [pull, setPull] = useState(0);

  const begin = ({ touches, target, currentTarget }: TouchEvent) => {
    const finger = touches[0];
    const scroller = currentTarget.firstElementChild;
    // React also passes up the touches in a sheet, which lies outside the scroller.
    const atTop = scroller && scroller.scrollTop <= 0 && target instanceof Node && scroller.contains(target);
    gesture.current =
      finger && atTop && !refreshing ? { x: finger.clientX, y: finger.clientY, pull: 0 } : null;
  };

  const follow = ({ touches }: TouchEvent) => {
    const finger = touches[0];
    if (!gesture.current || !finger) return;
    const downwards = finger.clientY - gesture.current.y - Math.abs(finger.clientX - gesture.current.x);
    gesture.current.pull = Math.min(1, Math.max(0, downwards / FULL_PULL));
    setPull(gesture.current.pull);
  };

  const reset = () => {
    gesture.current = null;
    setPull(0);
  };

  const letGo = () => {
    if (gesture.current?.pull === 1) refresh();
    reset();
  };

  const shown = refreshing ? 1 : pull;
  const transform = [{ translateY: shown * space.lg }, { rotate: `${shown * 360}deg` }];
  return (
    <div style={FRAME} onTouchStart={begin} onTouchMove={follow} onTouchEnd={letGo} onTouchCancel={reset}>
      {children}
      {shown > 0 && (
        <View style={[styles.dial, { opacity: shown, transform }]}>
          {refreshing ? (
            <ActivityIndicator aria-label={t('common.refreshing')} color={colors.brand} />
          ) : (
            <Icon icon={RotateCw} tone="brand" />
          )}
        </View>
      )}
    </div>
  );
}

const useStyles = createStyles(({ colors, space, radius, shadow }) => ({
  dial: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadow.floating,
  },
}));
