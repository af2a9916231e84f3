import { COLORS } from '../colors';
import type { Html } from './html';
import { PAGE_MARGIN_PT } from './page';

const { text, secondaryText, border, background, accent, success, warning, danger, info } = COLORS.light;

/** System fonts: both platforms print as soon as the page has loaded, without waiting for a web font. */
const FONT_FAMILY = `-apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif`;

/**
 * iOS takes its page margins from the PDF adapter's `padding`, so the @page rule excludes it:
 * only iOS supports -webkit-touch-callout. No text depends on a background being printed.
 */
export const STYLESHEET: Html = {
  source: `
@supports not (-webkit-touch-callout: none) {
  @page {
    size: letter; margin: ${PAGE_MARGIN_PT}pt;
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt ${FONT_FAMILY}; color: ${secondaryText}; }
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10pt/1.35 ${FONT_FAMILY}; color: ${text}; background: #FFF; overflow-wrap: break-word; font-variant-numeric: tabular-nums; }
h1 { font-size: 24pt; line-height: 1.1; letter-spacing: -0.5pt; }
h2 { font-size: 12pt; margin: 14pt 0 3pt; }
h3 { font-size: 10pt; margin: 10pt 0 1pt; }
h2, h3, .group { break-after: avoid; page-break-after: avoid; }
tr, .unsplit, .notice { break-inside: avoid; page-break-inside: avoid; }
.muted { color: ${secondaryText}; }
.small { font-size: 8.5pt; }
.label, th { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.6pt; text-transform: uppercase; color: ${secondaryText}; }
.figure { font-size: 18pt; font-weight: 700; line-height: 1.2; letter-spacing: -0.3pt; }
.row { display: flex; gap: 18pt; }
.row > * { flex: 1; min-width: 0; }
.row > .fit { flex: none; }

header.row { align-items: center; gap: 12pt; }
.logo { max-width: 130pt; max-height: 56pt; }
.business-name { font-size: 14pt; font-weight: 700; line-height: 1.2; }
.branded .title { flex: none; max-width: 190pt; text-align: right; }
.branded h1 { font-size: 20pt; }
.tape { display: block; width: 100%; height: 9pt; margin: 10pt 0 12pt; }
.highlight { padding: 8pt 12pt; border-radius: 6pt; background: ${background}; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
th, td { padding: 3.5pt 0 3.5pt 10pt; text-align: left; vertical-align: baseline; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: 1pt solid ${text}; vertical-align: bottom; }
td { border-bottom: 0.5pt solid ${border}; }
.numeric { text-align: right; }
.group td { padding: 7pt 0 0; border: 0; font-weight: 700; }
.synopsis { margin-left: 6pt; font-size: 9pt; font-weight: 400; }
.totals { flex: none; width: 230pt; }
.totals td { border: 0; padding-top: 2.5pt; padding-bottom: 2.5pt; }
.totals .total td { border-top: 1.5pt solid ${text}; padding-top: 5pt; font-size: 13pt; font-weight: 700; }
.spaced { margin-top: 10pt; }
.signatures { margin-top: 36pt; }
.signatures > * { flex: 2.5; padding-top: 3pt; border-top: 0.75pt solid ${text}; }
.signatures > .date { flex: 1; }

.notice { margin-top: 4pt; padding: 1pt 0 1pt 8pt; border-left: 2.5pt solid; font-size: 9pt; }
.notice > * { color: ${text}; }
.badge { display: inline-block; margin-top: 4pt; padding: 1pt 7pt; border: 0.75pt solid; border-radius: 9pt; font-size: 8.5pt; font-weight: 700; }
.success { color: ${success}; } .warning { color: ${warning}; } .danger { color: ${danger}; } .info { color: ${info}; }
footer { margin-top: 14pt; padding-top: 6pt; border-top: 0.5pt solid ${border}; font-size: 8pt; color: ${secondaryText}; }

section { break-before: page; page-break-before: always; }
.section-title { margin: 24pt 0 10pt; padding-bottom: 4pt; border-bottom: 2pt solid ${accent}; font-size: 14pt; }
.diagram { display: block; width: 260pt; overflow: visible; }
.findings { gap: 8pt; margin-top: 8pt; }
.contents { padding-left: 16pt; }
.pairs td, section td { padding-top: 2pt; padding-bottom: 2pt; font-size: 9pt; }
`,
};
