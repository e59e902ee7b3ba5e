import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { PeriodGroup } from '@/components/documents/PeriodGroup';
import { ShopNotLoaded } from '@/components/frame/ShopNotLoaded';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useDocumentActions } from '@/hooks/documents/useDocumentActions';
import { useDocumentGroups } from '@/hooks/documents/useDocumentGroups';
import { useShop, useShopView } from '@/hooks/useShop';

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const { tryNow } = useShop();
  const loaded = useShopView((view) => view.loaded);
  const { years, year, chooseYear, groups } = useDocumentGroups();
  const actions = useDocumentActions();

  const yearChips = years.length > 0 && (
    <ChipRow label={t('documents.year')}>
      {years.map((choice) => (
        <Chip key={choice} label={choice} selected={choice === year} onPress={() => chooseYear(choice)} />
      ))}
    </ChipRow>
  );
  const noDocuments = (
    <EmptyState icon={FileText} title={t('documents.empty.title')} message={t('documents.empty.message')} />
  );

  return (
    <Screen list title={t('documents.title')} back="/" toolbar={yearChips}>
      <List
        key={year}
        data={groups}
        screenful={5}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <PeriodGroup group={item} actions={actions} />}
        empty={loaded ? noDocuments : <ShopNotLoaded />}
        onRefresh={tryNow}
      />
    </Screen>
  );
}
