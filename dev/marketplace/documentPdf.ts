import { readFile } from 'node:fs/promises';

import fontkit from '@pdf-lib/fontkit';
import { LineCapStyle, PageSizes, PDFDocument, rgb } from 'pdf-lib';

import { lightColors as colors } from '@/constants/colors';
import { mark } from '@/constants/mark';
import { formatChf } from '@domain/money';
import type { SellerDocument } from '@domain/schemas/document';
import type { Seller } from '@domain/schemas/seller';
import { formatDay, zurichDay } from '@domain/zurichTime';

import { fontPaths } from '../fontPaths';

export interface DocumentLine {
  label: string;
  rappen: number;
}

export interface DocumentContent extends Omit<SellerDocument, 'id' | 'sellerId' | 'fileUrl'> {
  lines?: DocumentLine[];
}

const WORDING = {
  statement: { title: 'Statement', total: 'Paid out to you' },
  invoice: { title: 'Invoice', total: 'Due within 30 days' },
  credit_note: { title: 'Credit note', total: 'Credited to you' },
};

const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const INSET = 14;
const BAND = 132;
const ROW = 32;

function colour(hex: string) {
  const channel = (at: number) => parseInt(hex.slice(at, at + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}

/** A one-page PDF, as a marketplace's bookkeeping would issue it. Positions count from the top. */
export async function drawDocument(seller: Seller, content: DocumentContent): Promise<Uint8Array> {
  const { title, total } = WORDING[content.type];
  const period = `${formatDay(content.periodStart)} – ${formatDay(content.periodEnd)}`;

  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(`${title} ${period}`);
  const embed = async (path: string) =>
    pdf.embedFont(new Uint8Array(await readFile(path)), { subset: true, features: { liga: false } });
  const [heading, body] = await Promise.all([embed(fontPaths.title), embed(fontPaths.text)]);
  const page = pdf.addPage(PageSizes.A4);

  function write(
    text: string,
    x: number,
    top: number,
    { font = body, size = 11, color = colors.text, alignRight = false } = {},
  ) {
    const left = alignRight ? x - font.widthOfTextAtSize(text, size) : x;
    page.drawText(text, { x: left, y: HEIGHT - top, font, size, color: colour(color) });
  }
  function fill(top: number, height: number, color: string, margin = MARGIN) {
    page.drawRectangle({
      x: margin,
      y: HEIGHT - top - height,
      width: WIDTH - 2 * margin,
      height,
      color: colour(color),
    });
  }
  function row({ label, rappen }: DocumentLine, top: number, style = {}) {
    write(label, MARGIN + INSET, top, style);
    write(formatChf(rappen, 'en'), WIDTH - MARGIN - INSET, top, { ...style, alignRight: true });
  }

  fill(0, BAND, colors.brand, 0);
  page.drawSvgPath(mark.path, {
    x: MARGIN - 4,
    y: HEIGHT - 42,
    borderColor: colour(colors.onBrand),
    borderWidth: mark.strokeWidth,
    borderLineCap: LineCapStyle.Round,
  });
  const onBand = { font: heading, color: colors.onBrand };
  write('Gerla', MARGIN + 54, 80, { ...onBand, size: 30 });
  write(title, WIDTH - MARGIN, 80, { ...onBand, size: 22, alignRight: true });

  write(seller.shopName, MARGIN, 190, { font: heading, size: 17 });
  write(`${seller.defaultLocation} (${seller.canton})`, MARGIN, 210, { color: colors.muted });
  write(seller.email, MARGIN, 227, { color: colors.muted });
  write(period, WIDTH - MARGIN, 190, { font: heading, size: 13, alignRight: true });
  write(`Issued ${formatDay(zurichDay(content.issuedAt))}`, WIDTH - MARGIN, 210, {
    color: colors.muted,
    alignRight: true,
  });

  let top = 272;
  for (const line of content.lines ?? []) {
    fill(top, 0.75, colors.divider);
    row(line, top + 20);
    top += ROW;
  }
  fill(top + 4, 48, colors.brandTint);
  row({ label: total, rappen: content.amountRappen }, top + 34, {
    font: heading,
    size: 16,
    color: colors.brand,
  });

  write('A sample document. No money is owed or paid.', MARGIN, HEIGHT - MARGIN, {
    size: 9,
    color: colors.muted,
  });
  return pdf.save();
}
