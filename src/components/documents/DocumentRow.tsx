import Download from 'lucide-react-native/icons/download';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/spacing';
import type { DocumentActions } from '@/hooks/documents/useDocumentActions';
import { useFileState } from '@/hooks/documents/useDownloads';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import { formatPeriod } from '@domain/documents';
import type { SellerDocument } from '@domain/schemas/document';
import { formatDay, zurichDay } from '@domain/zurichTime';

const ICONS = { statement: FileText, invoice: ReceiptText, credit_note: FileMinus };
/** The bar shows that the tap was heard before the first byte arrives. */
const FIRST_SLIVER = 0.05;

export function DocumentRow({ document, actions }: { document: SellerDocument; actions: DocumentActions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const roomForTile = width / fontScale >= size.narrow;
  const state = useFileState(document.id);
  const saved = state === 'saved';
  const downloading = typeof state === 'number';
  const title = `${t(`documents.type.${document.type}`)}, ${formatPeriod(document)}`;

  return (
    <View>
      <Row
        title={title}
        subtitle={t('documents.issued', { day: formatDay(zurichDay(document.issuedAt)) })}
        left={roomForTile && <IconTile icon={ICONS[document.type]} />}
        onPress={() => actions.open(document)}
        control={
          <IconButton
            icon={saved ? Share2 : Download}
            variant={saved ? 'tint' : 'outlined'}
            label={t(saved ? 'documents.shareNamed' : 'documents.downloadNamed', { title })}
            aria-busy={downloading}
            onPress={() => (saved ? actions.share(document) : actions.save(document))}
          />
        }
      >
        <Text variant="subheading">{money(document.amountRappen)}</Text>
      </Row>
      {downloading && (
        <ProgressBar
          value={Math.max(state, FIRST_SLIVER)}
          label={t('documents.downloading')}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({ progress: { marginBottom: space.md } }));
