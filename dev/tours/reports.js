export const REPORT_TOURS = [
  {
    name: 'report-field',
    query: 'demo&printer=stalled',
    async visitStates({ t, findText, tapButton, tapCheckbox, recordState }) {
      await tapButton('Norrgärdet');
      await tapButton(t('reports.sharePdf'));
      await recordState('choices');
      await tapButton(t('reports.sendByMail'));
      await findText(t('reports.steps.printing')).waitFor();
      await recordState('progress');
      await tapButton(t('common.cancel'));
      await tapCheckbox(t('reports.includeActions'));
      await tapButton(t('reports.selectNone'));
      await recordState('nothing-chosen');
    },
  },
  {
    name: 'report-farm',
    query: 'demo&printer=failing&mail=unavailable',
    async visitStates({ t, findText, tapButton, tapRadio, recordState }) {
      await tapButton(t('reports.farmReport'));
      await recordState('choices');
      await tapButton(t('reports.sendByMail'));
      await findText(t('reports.failedTitle')).waitFor();
      await recordState('failure');
      await tapButton(t('reports.changeChoices'));
      await tapRadio(t('reports.formats.csv.title'));
      await tapButton(t('reports.sendByMail'));
      await findText('Share sheet').waitFor();
      await recordState('no-mail-app');
    },
  },
  {
    name: 'report-empty',
    async visitStates({ t, flows, tapButton, recordState }) {
      await flows.addField('Norrgärdet');
      await tapButton('Norrgärdet');
      await tapButton(t('reports.sharePdf'));
      await recordState('empty');
    },
  },
];
