// The building blocks of every report. Text is escaped; only `html` and `blocks` take markup.
import Mustache from 'mustache';
import { ICON_PATHS } from './graphics';

const PARTIALS = {
  icon: '<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{iconPath}}"/></svg>',
};

const CELL_TEMPLATE = [
  '{{#iconPath}}{{> icon}}{{/iconPath}}',
  '{{#title}}<strong>{{.}}</strong> {{/title}}',
  '{{text}}',
  '{{#detail}}<span class="detail">{{.}}</span> {{/detail}}',
  '{{#value}}<span class="value">{{.}}</span> {{/value}}',
  '{{#badge}}<span class="badge {{tone}}">{{> icon}}{{label}}</span> {{/badge}}',
  '{{#remark}}<span class="remark">{{.}}</span>{{/remark}}',
  '{{#description}}<div class="description">{{.}}</div>{{/description}}',
  '{{#answers}}<div class="answer {{tone}}">{{> icon}}<span>{{label}}</span></div>{{/answers}}',
].join('');

const COLUMN_ATTRIBUTES =
  '{{#isEndAligned}} class="end"{{/isEndAligned}}{{#widthPx}} style="flex: 0 0 {{.}}px"{{/widthPx}}';

const TABLE_TEMPLATE = `<table>
{{#hasHeader}}<thead><tr>{{#columns}}<th${COLUMN_ATTRIBUTES}>{{label}}</th>{{/columns}}</tr></thead>{{/hasHeader}}
<tbody>
{{#rows}}<tr>{{#cells}}<td${COLUMN_ATTRIBUTES}>{{{html}}}</td>{{/cells}}</tr>{{/rows}}
</tbody>
</table>`;

const CARDS_TEMPLATE = `<div class="columns">
{{#cards}}<div class="card"><div>{{label}}</div>{{{html}}}</div>{{/cards}}
</div>`;

const COLUMNS_TEMPLATE = '<div class="columns">{{#blocks}}<div>{{{.}}}</div>{{/blocks}}</div>';

const SECTION_TEMPLATE = `<section{{^isBreakable}} class="unbroken"{{/isBreakable}}>
<h3>
  <span class="heading">{{heading}}</span>{{#suffix}} · {{.}}{{/suffix}}
  {{#resultHtml}}<span class="result">{{{.}}}</span>{{/resultHtml}}
</h3>
{{{html}}}
{{#paragraph}}<p class="paragraph">{{.}}</p>{{/paragraph}}
{{#notes}}<p class="note">{{.}}</p>{{/notes}}
</section>`;

const CHAPTER_TEMPLATE = `<article class="unbroken">
<h2>{{heading}} <span class="remark">{{remark}}</span></h2>
{{#blocks}}{{{.}}}{{/blocks}}
</article>`;

function addIconPath(item) {
  return { ...item, iconPath: ICON_PATHS[item.icon] };
}

/**
 * A cell has any of `icon`, `title`, `text`, `detail` (a reading), `value` (a calculated figure),
 * `badge`, `remark`, `description` and `answers`, which are shown in that order. The badge and each
 * answer are `{ tone, icon, label }`.
 */
function renderCell({ badge, answers, ...cell }) {
  const view = {
    ...addIconPath(cell),
    badge: badge && addIconPath(badge),
    answers: answers?.map(addIconPath),
  };
  return Mustache.render(CELL_TEMPLATE, view, PARTIALS);
}

/** `columns` are `{ label?, widthPx?, isEndAligned? }`, and each of `rows` is an array of cells. */
export function renderTable(columns, rows) {
  return Mustache.render(TABLE_TEMPLATE, {
    hasHeader: columns.some((column) => column.label),
    columns,
    rows: rows.map((cells) => ({
      cells: cells.map((cell, index) => ({ ...columns[index], html: renderCell(cell) })),
    })),
  });
}

/** Each of `cards` is a cell with a `label`. */
export function renderCards(cards) {
  return Mustache.render(CARDS_TEMPLATE, {
    cards: cards.map(({ label, ...cell }) => ({ label, html: renderCell(cell) })),
  });
}

export function renderColumns(blocks) {
  return Mustache.render(COLUMNS_TEMPLATE, { blocks });
}

/**
 * Returns `heading`, `suffix` and a `result` cell above any of `html`, `paragraph` and `notes`.
 * The section stays on one page unless it `isBreakable`.
 */
export function renderSection({ result, notes = [], ...view }) {
  return Mustache.render(SECTION_TEMPLATE, {
    ...view,
    resultHtml: result && renderCell(result),
    notes: notes.filter(Boolean),
  });
}

/** A chapter starts on a new page unless it fits on the current one. Falsy `blocks` are skipped. */
export function renderChapter({ heading, remark, blocks }) {
  return Mustache.render(CHAPTER_TEMPLATE, { heading, remark, blocks: blocks.filter(Boolean) });
}
