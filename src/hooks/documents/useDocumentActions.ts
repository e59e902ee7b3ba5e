import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '@/hooks/useShop';
import { failureOf } from '@/services/backend/failure';
import { documentFiles } from '@/services/documents/documentFiles';
import { PDF_TYPE } from '@/services/documents/pdf';
import { pdfViewer } from '@/services/documents/pdfViewer';
import { haptics } from '@/services/haptics';
import { shareFile } from '@/services/shareFile';
import { showToast } from '@/stores/toasts';
import { documentFileName } from '@domain/documents';
import type { SellerDocument } from '@domain/schemas/document';

import { useDownloads } from './useDownloads';

type Problem = 'offline' | 'download' | 'open' | 'share';

export function useDocumentActions() {
  const { t } = useTranslation();
  const shop = useShop();
  const downloads = useDownloads();
  const navigation = useNavigation();
  const presenting = useRef(false);

  const nameOf = (document: SellerDocument) =>
    documentFileName(document, {
      type: t(`documents.type.${document.type}`),
      shop: shop.view.getState().seller.shopName,
    });

  function report(problem: Problem) {
    if (shop.signal.aborted) return;
    haptics.error();
    showToast({ text: t(`documents.problem.${problem}`), tone: 'error' });
  }

  /** The system shows one viewer or share sheet at a time, and would refuse a double tap with an error. */
  async function present(kind: 'open' | 'share', show: () => Promise<unknown>) {
    if (presenting.current) return;
    presenting.current = true;
    await show().catch(() => report(kind));
    presenting.current = false;
  }

  const share = (document: SellerDocument) =>
    void present('share', async () =>
      shareFile({
        name: nameOf(document),
        mimeType: PDF_TYPE,
        content: await documentFiles.read(document.id),
      }),
    );

  const view = ({ id }: SellerDocument, linkAtHand?: string) =>
    void present('open', async () => {
      const wantsLink = pdfViewer.prefersLink && !shop.status.getState().offline;
      const link = linkAtHand ?? (wantsLink ? await downloads.linkIfPrompt(id) : null);
      const openSaved = () => pdfViewer.openSaved(id);
      await (link ? pdfViewer.openLink(link).catch(openSaved) : openSaved());
    });

  function download(document: SellerDocument, { thenView }: { thenView: boolean }) {
    if (downloads.store.getState()[document.id] !== undefined) return;
    downloads.download(document.id, nameOf(document)).then(
      (link) => {
        const viewLater = thenView && !(navigation.isFocused() && pdfViewer.canOpenNow());
        const action = viewLater
          ? { label: t('documents.open'), onPress: () => view(document) }
          : { label: t('documents.share'), onPress: () => share(document) };
        haptics.success();
        showToast({ text: t('documents.downloaded'), action });
        if (thenView && !viewLater) view(document, link);
      },
      (error: unknown) => report(failureOf(error)?.kind === 'unreachable' ? 'offline' : 'download'),
    );
  }

  return {
    share,
    save: (document: SellerDocument) => download(document, { thenView: false }),
    open: (document: SellerDocument) =>
      downloads.store.getState()[document.id] === 'saved'
        ? view(document)
        : download(document, { thenView: true }),
  };
}

export type DocumentActions = ReturnType<typeof useDocumentActions>;
