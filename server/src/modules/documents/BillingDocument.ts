import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { type Language, LOCALES } from '@domivo/domain';
import { create as createFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { formatAmount } from '../../formatting';
import { DOCUMENT_LABELS, type DocumentLabels } from './labels';
import type { DocumentContract } from './queries';

/** Documents share a font, since decoding its tables takes longer than a receipt. */
function openFont(fileName: string): string {
  const path = createRequire(import.meta.url).resolve(
    `source-sans/TTF/${fileName}`,
  );
  // pdfkit accepts an open font in place of a path, which its types omit.
  return createFont(readFileSync(path)) as unknown as string;
}

const REGULAR_FONT = openFont('SourceSans3-Regular.ttf');
const BOLD_FONT = openFont('SourceSans3-Semibold.ttf');

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 24, color: '#222222' },
  heading: { font: BOLD_FONT, size: 14, color: '#222222' },
  strong: { font: BOLD_FONT, size: 10.5, color: '#222222' },
  body: { font: REGULAR_FONT, size: 10.5, color: '#222222' },
  muted: { font: REGULAR_FONT, size: 10.5, color: '#666666' },
  caption: { font: REGULAR_FONT, size: 8.5, color: '#666666' },
};
const RULE_COLOR = '#d5dae0';

/** Lengths are in points. */
const MARGIN = 48;
const CONTENT_WIDTH = 499;
const FOOTER_HEIGHT = 24;
const CELL_PADDING = 5;
const COLUMN_GAP = 10;

/** Longer text is cut with an ellipsis, so that every row fits a page. */
const MAX_CELL_HEIGHT = 240;

export interface Cell {
  text: string;
  /** A fraction of the row. */
  width: number;
  style?: keyof typeof TEXT_STYLES;
  align?: 'right';
}

export interface DocumentScope {
  operatorName: string;
  contract: DocumentContract;
  language: Language;
}

/** An A4 document about one contract, laid out as rows of cells. */
export class BillingDocument {
  private readonly labels: DocumentLabels;
  private readonly pdf: PDFKit.PDFDocument;
  private readonly timeFormat: Intl.DateTimeFormat;

  constructor(
    private readonly scope: DocumentScope,
    title: string,
  ) {
    const { operatorName, contract, language } = scope;
    this.labels = DOCUMENT_LABELS[language];
    this.timeFormat = new Intl.DateTimeFormat(LOCALES[language], {
      dateStyle: language === 'en' ? 'medium' : 'short',
      timeStyle: 'short',
      timeZone: contract.timeZone,
    });
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: MARGIN,
      font: REGULAR_FONT,
      lang: language,
      bufferPages: true,
      info: { Title: title, Author: operatorName },
    });

    this.addText(operatorName, 'heading');
    this.addRule();
    this.addSpace();
    this.addText(title, 'title');
    this.addDetail(this.labels.contract, contract.number);
    this.addDetail(this.labels.holder, contract.holderName);
    this.addDetail(this.labels.address, contract.address);
    this.addSpace();
  }

  formatTime(instant: Date): string {
    return this.timeFormat.format(instant);
  }

  formatAmount(
    amountMinorUnits: number,
    { hasPlusSign }: { hasPlusSign?: boolean } = {},
  ): string {
    const { contract, language } = this.scope;
    return formatAmount(
      amountMinorUnits,
      contract.currency,
      language,
      hasPlusSign,
    );
  }

  addSpace(): void {
    this.pdf.y += 3 * CELL_PADDING;
  }

  addRule(): void {
    const { y } = this.pdf;
    this.pdf
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + CONTENT_WIDTH, y)
      .lineWidth(0.5)
      .stroke(RULE_COLOR);
  }

  addText(text: string, style: Cell['style']): void {
    this.addRow([{ text, width: 1, style }]);
  }

  /** Adds nothing for an empty `value`. */
  addDetail(label: string, value: string | null, style?: Cell['style']): void {
    if (value) {
      this.addRow([
        { text: label, width: 0.25, style: style ?? 'muted' },
        { text: value, width: 0.75, style },
      ]);
    }
  }

  /** A row that starts a page is preceded by `headerCells`. */
  addRow(cells: Cell[], headerCells?: Cell[]): void {
    const { pdf } = this;
    const cellHeights = cells.map(cell =>
      pdf.heightOfString(cell.text, this.applyStyle(cell)),
    );
    const height =
      Math.min(Math.max(...cellHeights), MAX_CELL_HEIGHT) + 2 * CELL_PADDING;
    if (pdf.y + height > pdf.page.maxY() - FOOTER_HEIGHT) {
      pdf.addPage();
      if (headerCells) {
        this.addRow(headerCells);
        this.addRule();
      }
    }
    const top = pdf.y;
    this.drawCells(cells, top + CELL_PADDING);
    pdf.y = top + height;
  }

  /** Other requests are served between the rows. */
  async addTable<Item>(
    headerCells: Cell[],
    items: Item[],
    getTexts: (item: Item) => string[],
  ): Promise<void> {
    this.addRow(headerCells);
    this.addRule();
    for (const item of items) {
      const texts = getTexts(item);
      const cells = headerCells.map(({ width, align }, index) => ({
        text: texts[index] ?? '',
        width,
        align,
      }));
      this.addRow(cells, headerCells);
      this.addRule();
      await yieldToEventLoop();
    }
  }

  /** Adds each page's footer and ends the document. */
  renderFile(): Promise<Buffer> {
    const { pdf, labels } = this;
    const { number, timeZone } = this.scope.contract;
    const text = `${labels.contract} ${number} · ${labels.issuedAt} ${this.formatTime(new Date())} · ${labels.timeZone}: ${timeZone}`;
    const pageCount = pdf.bufferedPageRange().count;
    for (let index = 0; index < pageCount; index += 1) {
      pdf.switchToPage(index);
      const pageNumber = `${index + 1} / ${pageCount}`;
      this.drawCells(
        [
          { text, width: 0.9, style: 'caption' },
          { text: pageNumber, width: 0.1, style: 'caption', align: 'right' },
        ],
        pdf.page.maxY() - FOOTER_HEIGHT / 2,
      );
    }
    pdf.end();
    return buffer(pdf);
  }

  /** Selects the cell's font and returns its text options. */
  private applyStyle({
    width,
    style = 'body',
    align,
  }: Cell): PDFKit.Mixins.TextOptions {
    const { font, size, color } = TEXT_STYLES[style];
    this.pdf.font(font).fontSize(size).fillColor(color);
    return { align, width: width * CONTENT_WIDTH - (align ? 0 : COLUMN_GAP) };
  }

  private drawCells(cells: Cell[], top: number): void {
    let left = MARGIN;
    for (const cell of cells) {
      this.pdf.text(cell.text, left, top, {
        ...this.applyStyle(cell),
        height: MAX_CELL_HEIGHT,
        ellipsis: true,
      });
      left += cell.width * CONTENT_WIDTH;
    }
  }
}
