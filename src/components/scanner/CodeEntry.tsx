import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '@/components/reservations/StatusBadge';
import { Button } from '@/components/ui/Button';
import { GroupItem } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCodeEntry } from '@/hooks/scanner/useCodeEntry';
import { createStyles } from '@/hooks/useTheme';
import type { ScanQuery } from '@/services/backend/sellerApi';
import { LIMITS } from '@domain/limits';

import { Panel } from './Panel';

const MOST_SHOWN = 6;

interface CodeEntryProps {
  autoFocus: boolean;
  onFound: (query: ScanQuery) => void;
  /** Shown until the seller types. */
  children?: ReactNode;
}

/** For a flat battery, a cracked screen or a forgotten phone. */
export function CodeEntry({ autoFocus, onFound, children }: CodeEntryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { typed, matches, problem, type, submit } = useCodeEntry(onFound);
  const shown = matches.slice(0, MOST_SHOWN);

  return (
    <Panel
      tall
      label={t('scanner.entry.title')}
      foot={<Button label={t('scanner.entry.submit')} onPress={submit} />}
    >
      <TextField
        label={t('reservations.search')}
        hint={t('scanner.entry.hint')}
        error={problem ? t(`scanner.entry.${problem}`) : undefined}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        // react-native-web knows only this older name for it.
        blurOnSubmit={false}
        maxLength={LIMITS.search}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {typed === '' && children}
      <View>
        {shown.map(({ code, customerName, status }, index) => (
          <GroupItem key={code} first={index === 0} last={index === shown.length - 1}>
            <Row title={customerName} onPress={() => onFound({ code })}>
              <View style={styles.facts}>
                <Text variant="caption" tone="muted">
                  {code}
                </Text>
                <StatusBadge status={status} />
              </View>
            </Row>
          </GroupItem>
        ))}
      </View>
      {matches.length > shown.length && (
        <Text variant="caption" tone="muted" align="center">
          {t('scanner.entry.more', { more: matches.length - shown.length })}
        </Text>
      )}
    </Panel>
  );
}

const useStyles = createStyles(({ space }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
