import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { InvalidFieldsContext } from './ScrollBody';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  /** The id by which the control points to its hint or error. */
  noteId?: string;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, noteId, style, children }: Props) {
  const styles = useStyles();
  const view = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  useAnnouncement(error);

  useEffect(() => {
    const field = view.current;
    if (!error || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [error, invalidFields]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {!!error && (
        <View style={styles.error}>
          <Icon icon={CircleAlert} size="sm" tone="danger" />
          <Text id={noteId} role="alert" variant="caption" tone="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  field: { gap: space.xs },
  error: { flexDirection: 'row', gap: space.xs, paddingTop: space.xxs },
  errorText: { flex: 1, marginTop: -1 },
}));
