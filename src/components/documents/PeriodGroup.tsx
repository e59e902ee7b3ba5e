import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';

import { Group } from '@/components/ui/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { DocumentActions } from '@/hooks/documents/useDocumentActions';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { DocumentGroup } from '@domain/documents';

import { DocumentRow } from './DocumentRow';

export function PeriodGroup({ group, actions }: { group: DocumentGroup; actions: DocumentActions }) {
  const styles = useStyles();
  const { month } = useFormat();
  const [first, last] = [month(group.periodStart), month(group.periodEnd)];
  const months = first === last ? first : `${first} – ${last}`;
  return (
    <View style={styles.group}>
      <SectionTitle title={upperFirst(months)} />
      <Group>
        {group.documents.map((document) => (
          <DocumentRow key={document.id} document={document} actions={actions} />
        ))}
      </Group>
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({ group: { gap: space.md } }));
