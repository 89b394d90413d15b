import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { create as createQr } from 'qrcode';

/** PDF measures in points. */
const mm = (millimetres: number): number => (millimetres * 72) / 25.4;

/** The common A4 stock of 40 labels, 45.7 by 25.4 mm. */
const STOCK = {
  columns: 4,
  rows: 10,
  left: mm(9.75),
  top: mm(21.5),
  width: mm(45.7),
  height: mm(25.4),
  gap: mm(2.56),
};

/** The side of one square of a QR. Scanners want four of them clear all round. */
const MODULE = mm(0.68);

/** An A4 PDF with a label for each fob: its QR, and its code for people. */
export function labelSheet(codes: string[]): Promise<Buffer> {
  const { columns, rows, left, top, width, height, gap } = STOCK;
  const sheet = new PDFDocument({
    autoFirstPage: false,
    info: { Title: 'Keygreet fob labels' },
  });
  codes.forEach((code, index) => {
    const column = index % columns;
    const row = Math.floor(index / columns) % rows;
    if (column === 0 && row === 0) sheet.addPage({ size: 'A4', margin: 0 });
    sheet.save().translate(left + column * (width + gap), top + row * height);
    drawLabel(sheet, code);
    sheet.restore();
  });
  sheet.end();
  return buffer(sheet);
}

function drawLabel(sheet: PDFKit.PDFDocument, code: string): void {
  // A line to cut along, on plain paper.
  sheet.rect(0, 0, STOCK.width, STOCK.height).lineWidth(0.25).stroke('#D6D3D1');
  sheet
    .font('Helvetica-Bold', 11)
    .fillColor('#0F5C4D')
    .text('Keygreet', mm(23.8), mm(8.6), { lineBreak: false })
    .font('Courier-Bold', 14)
    .fillColor('black')
    .text(code, mm(5), mm(19.6), { lineBreak: false });
  sheet.translate(mm(5), 4 * MODULE).scale(MODULE);
  drawQr(sheet, code);
}

/** In units of one module. It is one shape, so no seams show between its rows. */
function drawQr(sheet: PDFKit.PDFDocument, text: string): void {
  // The most correction with which a fob code still fits the smallest QR.
  const { modules } = createQr([{ mode: 'alphanumeric', data: text }], {
    errorCorrectionLevel: 'Q',
  });
  for (let row = 0; row < modules.size; row++) {
    let run = 0;
    for (let column = 0; column <= modules.size; column++) {
      if (column < modules.size && modules.get(row, column)) {
        run++;
      } else if (run > 0) {
        sheet.rect(column - run, row, run, 1);
        run = 0;
      }
    }
  }
  sheet.fill();
}
