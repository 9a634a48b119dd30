import Mustache from 'mustache';
import { LAYER_QUESTIONS } from '../../content/layerQuestions';
import { fitPhotoSize } from '../../domain/photos';
import { layOutProfile } from '../../domain/profileLayout';
import { lightColors as colors } from '../../theme/colors';
import { renderSection, renderTable } from '../html/blocks';
import { buildAnswerBadge, buildLayerScoreCell, buildTopsoilCell } from '../resultCells';

const PHOTO_BOUNDS_PX = { width: 345, height: 460 };
const TABLE_GAP_PX = 18;
const LABEL_SPACING_PX = 22;
const LABEL_CHARACTER_WIDTH_PX = 6.6;
const LABEL_PADDING_PX = 14;
const LAYER_COLUMNS = [{}, { widthPx: 148 }];

const TEMPLATE = `<figure>
{{#base64}}<img alt="" width="{{width}}" height="{{height}}" src="data:image/jpeg;base64,{{{.}}}">{{/base64}}
<svg role="img" aria-label="{{label}}" width="{{width}}" height="{{height}}">
  {{^base64}}<rect width="100%" height="100%" fill="${colors.drawingBackground}"/>{{/base64}}
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
  {{#lines}}
    <polyline points="{{polylinePoints}}" stroke="${colors.photoBackdrop}" stroke-width="4"/>
    <polyline points="{{polylinePoints}}" stroke="${colors.photoLine}" stroke-width="2"/>
  {{/lines}}
  </g>
  {{#lines}}
  <g transform="translate(6 {{labelY}})">
    <rect y="-9" width="{{labelWidth}}" height="18" rx="9" fill="${colors.photoLabel}" stroke="${colors.photoBackdrop}"/>
    <text x="{{labelCenterX}}" y="4" fill="${colors.onPhotoLabel}">{{depth}}</text>
  </g>
  {{/lines}}
  {{#layers}}
  <g transform="translate({{width}} {{labelY}})">
    <rect x="-26" y="-10" width="20" height="20" rx="5" fill="{{fillColor}}" stroke="${colors.photoLine}"/>
    <text x="-16" y="4" fill="{{textColor}}">{{score}}</text>
  </g>
  {{/layers}}
</svg>
{{^base64}}<figcaption class="note">{{missingCaption}}</figcaption>{{/base64}}
</figure>
<div style="margin-left: {{tableOffset}}px">{{{tableHtml}}}</div>
<div style="clear: both"></div>`;

function addDepthLabel(line, { formatDepth }) {
  const depth = formatDepth(line.depthCm);
  const labelWidth = Math.round(depth.length * LABEL_CHARACTER_WIDTH_PX + LABEL_PADDING_PX);
  return { ...line, depth, labelWidth, labelCenterX: labelWidth / 2 };
}

function addScoreColors(layer) {
  return {
    ...layer,
    fillColor: colors[`layerScore${layer.score}`],
    textColor: colors[`onLayerScore${layer.score}`],
  };
}

function listLayerAnswers({ answers }, translator) {
  return LAYER_QUESTIONS.map((question) =>
    buildAnswerBadge(question, { value: answers[question.key] }, translator),
  );
}

function renderLayerTable(structure, translator) {
  const { t, formatLayerRange } = translator;
  const layerRows = structure.layers.map((layer) => [
    { title: formatLayerRange(layer), answers: listLayerAnswers(layer, translator) },
    buildLayerScoreCell(layer.score, translator),
  ]);
  const topsoilRow = [
    { title: t('results.topsoilScore'), description: t('results.topsoilNote') },
    buildTopsoilCell(structure, translator),
  ];
  return renderTable(LAYER_COLUMNS, [...layerRows, topsoilRow]);
}

/** The photo with its labelled lines, beside the layer table. `base64` is null for a missing photo. */
export function renderProfile({ structure, base64 }, translator) {
  const { t } = translator;
  const size = fitPhotoSize(structure.photo, PHOTO_BOUNDS_PX);
  const layout = layOutProfile({ ...structure, size, labelSpacing: LABEL_SPACING_PX });
  const lines = layout.lines.map((line) => addDepthLabel(line, translator));
  const depths = lines.map((line) => line.depth).join(', ');

  const html = Mustache.render(TEMPLATE, {
    ...size,
    base64,
    lines,
    layers: layout.layers.map(addScoreColors),
    label: t('results.photo', { count: lines.length, depths }),
    missingCaption: t('results.photoMissing'),
    tableOffset: size.width + TABLE_GAP_PX,
    tableHtml: renderLayerTable(structure, translator),
  });
  return renderSection({ heading: t('subtests.names.structure'), html, isBreakable: true });
}
