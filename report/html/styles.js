// Limited to CSS that both WKWebView and Android's WebView print: no grid, `gap` or shadow.
import { lightColors as colors, TONES } from '../../theme/colors';
import { textStyles } from '../../theme/typography';

/** The width between the margins at 96 dpi. WebKit scales a fixed width to fit the page. */
const CONTENT_WIDTH_PX = 696;

const TEXT_FONT = `${textStyles.body.fontFamily}, sans-serif`;
const BOLD_FONT = `${textStyles.label.fontFamily}, sans-serif`;
const DISPLAY_FONT = `${textStyles.display.fontFamily}, sans-serif`;
const DETAIL_FONT = `${textStyles.detail.fontFamily}, monospace`;
const VALUE_FONT = `${textStyles.value.fontFamily}, monospace`;

const TONE_RULES = Object.entries(TONES).map(
  ([tone, { content, container }]) =>
    `.${tone} { color: ${colors[content]}; background: ${colors[container]}; }`,
);

export const STYLES = `
@page {
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 10px ${DETAIL_FONT}; color: ${colors.onSurfaceVariant};
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; font-weight: normal; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  width: ${CONTENT_WIDTH_PX}px; margin: 0 auto;
  overflow-wrap: break-word; text-rendering: geometricPrecision; word-spacing: 0.5px;
  font: 12px/17px ${TEXT_FONT}; color: ${colors.onSurface}; background: ${colors.surface};
}
/* Both typefaces would otherwise join typed characters, such as -> and <3, into symbols. */
body * { font-variant-ligatures: none !important; }
strong { font-family: ${BOLD_FONT}; }
.unbroken, tr, figure { page-break-inside: avoid; }
h2, h3 { page-break-after: avoid; }

header { overflow: hidden; border-radius: 16px; color: ${colors.onHeader}; background: ${colors.header}; }
header > svg { display: block; width: 100%; height: 26px; margin: 8px 0 -1px; }
header p, h1 { padding: 0 22px; }
header p { color: ${colors.onHeaderVariant}; }
h1 { margin-bottom: 2px; font: 27px/33px ${DISPLAY_FONT}; }
.brand { display: flex; align-items: center; padding: 16px 22px 10px 17px; }
.brand svg { width: 30px; height: 30px; margin-right: 5px; }
.brand strong { flex: 1; font-size: 16px; }
.brand span { font: 11px ${VALUE_FONT}; color: ${colors.onHeaderVariant}; }

section { clear: both; padding-top: 16px; }
h3 { margin-bottom: 6px; font: 11px/17px ${VALUE_FONT}; color: ${colors.onSurfaceVariant}; }
h3 .heading { letter-spacing: 0.6px; text-transform: uppercase; color: ${colors.primary}; }
h3 .result { float: right; margin-top: -2px; }
article { clear: both; padding-top: 22px; }
h2 {
  display: flex; align-items: baseline; padding-bottom: 5px;
  border-bottom: 2px solid ${colors.primary}; font: 20px/26px ${DISPLAY_FONT};
}
h2 .remark { flex: 1; min-width: 0; margin-left: 16px; text-align: right; white-space: normal; }

.value { display: inline-block; min-width: 38px; font: 12px/17px ${VALUE_FONT}; color: ${colors.secondary}; }
.detail { font: 11px/17px ${DETAIL_FONT}; }
.description, .remark, .note { font: 11px/15px ${TEXT_FONT}; color: ${colors.onSurfaceVariant}; }
.remark { white-space: nowrap; }
strong + .remark, strong + .badge { margin-left: 4px; }
.note { margin-top: 5px; }
.description, .paragraph { white-space: pre-line; }
.icon { width: 12px; height: 12px; margin-right: 3px; vertical-align: -2px; fill: currentColor; fill-rule: evenodd; }
td > .icon { width: 15px; height: 15px; vertical-align: -3px; }
.badge { display: inline-block; padding: 1px 7px 1px 5px; border-radius: 9px; font: 11px/16px ${BOLD_FONT}; }
${TONE_RULES.join('\n')}
.answer { background: none; font: 11px/17px ${TEXT_FONT}; }
.answer span { margin-left: 2px; color: ${colors.onSurface}; }

/* WebKit splits a table row across pages despite page-break-inside, but not a flex container. */
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { display: flex; align-items: baseline; padding: 4px 0; border-top: 1px solid ${colors.outlineVariant}; }
th, td { display: block; flex: 1; min-width: 0; padding-right: 8px; text-align: left; }
th { font: 10px/13px ${BOLD_FONT}; color: ${colors.onSurfaceVariant}; }
th:last-child, td:last-child { padding-right: 0; }
.end { text-align: right; }

.columns { display: flex; }
.columns > * { flex: 1; min-width: 0; }
.columns > * + * { margin-left: 22px; }
.columns > .card + .card { margin-left: 8px; }
.card { padding: 9px 11px; border: 1px solid ${colors.outline}; border-radius: 12px; }
.card .value { display: block; font-size: 24px; line-height: 32px; }
.card .description { margin-top: 4px; }
.facts { display: flex; flex-wrap: wrap; }
.facts div { max-width: 100%; margin: 8px 22px 0 0; }
figure { position: relative; float: left; }
figure img, figure svg { display: block; border-radius: 10px; }
figure img + svg { position: absolute; top: 0; left: 0; }
figure text { font: 11px ${VALUE_FONT}; text-anchor: middle; }
`;
