export const FIELD_TOURS = [
  {
    name: 'first-field',
    async visitStates({ t, tapButton, fillInput, recordState }) {
      await recordState('no-fields');
      await tapButton(t('fields.add'));
      await recordState('editor');
      await fillInput(t('fields.name'), 'Norrgärdet');
      await fillInput(t('fields.area'), '1,250');
      await recordState('editor-invalid');
      await tapButton(t('common.back'));
      await recordState('discard-dialog');
      await tapButton(t('common.keepEditing'));
      await fillInput(t('fields.area'), '24,5');
      await tapButton(t('common.save'));
      await tapButton('Norrgärdet');
      await recordState('no-sessions');
      await tapButton(t('actions.title'));
      await recordState('no-actions');
      await tapButton(t('common.back'));
      await tapButton(t('sessions.new'));
      await recordState('new-session');
      await tapButton(t('sessions.details'));
      await recordState('new-session-details');
    },
  },
  {
    name: 'fields',
    query: 'demo',
    async visitStates({ t, page, tapButton, tapTab, recordState }) {
      await recordState('list');
      await tapButton(t('fields.sort'));
      await recordState('sort');
      await tapButton(t('common.close'));
      await tapButton(t('fields.search'));
      await page.getByRole('searchbox').fill('xyz');
      await recordState('no-matches');
      await tapTab(t('common.tabs.Settings'));
      await recordState('settings');
      await tapButton(t('settings.about'));
      await recordState('about');
    },
  },
  {
    name: 'results',
    query: 'demo',
    async visitStates({ t, tapButton, tapRadio, recordState }) {
      await tapButton('Norrgärdet');
      await recordState('field-detail');
      await tapRadio(t('results.infiltration'));
      await recordState('infiltration-trend');
      await tapButton(/\b7\/20/);
      await recordState('session');
      await tapButton(t('results.photo', { count: 2, depths: '25 cm' }));
      await recordState('photo');
      await tapButton(t('common.back'));
      await tapButton(t('common.more'));
      await recordState('session-menu');
      await tapButton(t('sessions.edit'));
      await recordState('session-editor');
      await tapButton(t('common.back'));
      await tapButton(t('compare.title'));
      await recordState('compare');
      await tapButton(t('compare.earlier'));
      await recordState('compare-choice');
      await tapRadio(/^18 /);
      await recordState('compare-other-conditions');
    },
  },
  {
    name: 'compare-empty',
    query: 'demo',
    async visitStates({ t, page, tapButton, recordState }) {
      await tapButton(t('fields.search'));
      await page.getByRole('searchbox').fill('Storängen');
      await tapButton('Storängen');
      await tapButton(/8\/20/);
      await tapButton(t('compare.title'));
      await recordState('first-test');
      await tapButton(t('compare.chooseLater'));
      await page.getByRole('radio').tap();
      await recordState('no-shared-subtest');
    },
  },
];
