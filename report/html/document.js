import Mustache from 'mustache';
import { formatReportTitle, REPORT_PAGE } from '../../domain/reportFormat';
import { joinDetails } from '../../i18n/formatters';
import { LOGO_SVG, SOIL_LAYERS_SVG } from './graphics';
import { STYLES } from './styles';

// With `font-display: swap`, a web view that prints before a font is decoded still shows the text.
const TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<title>{{title}}</title>
<style>
{{#fonts}}
@font-face { font-family: {{family}}; font-display: swap; src: url(data:font/ttf;base64,{{{base64}}}); }
{{/fonts}}
{{#needsCssMargins}}
@page { size: A4; margin: ${REPORT_PAGE.marginPt}pt; }
{{/needsCssMargins}}
{{{styles}}}
</style>
</head>
<body>
<header>
  <div class="brand">${LOGO_SVG}<strong>{{appName}}</strong><span>{{caption}}</span></div>
  <h1>{{name}}</h1>
  <p>{{details}}</p>
  ${SOIL_LAYERS_SVG}
</header>
{{#blocks}}{{{.}}}{{/blocks}}
</body>
</html>`;

/**
 * Returns a self-contained HTML document.
 *
 * @param {object} content The header's `kind`, `name` and `details`, and `blocks` of HTML, of
 *   which the falsy ones are skipped.
 * @param {object} context `translator`, today's `date`, `fonts` as `{ family, base64 }`, and the
 *   printer's `needsCssMargins`.
 */
export function renderDocument({ kind, name, details, blocks }, context) {
  const { translator, date, fonts, needsCssMargins } = context;
  return Mustache.render(TEMPLATE, {
    language: translator.language,
    title: formatReportTitle(kind, name),
    fonts,
    needsCssMargins,
    styles: STYLES,
    appName: translator.t('common.appName'),
    caption: joinDetails(kind, translator.formatDate(date)),
    name,
    details,
    blocks: blocks.filter(Boolean),
  });
}
