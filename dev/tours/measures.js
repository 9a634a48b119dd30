export const MEASURE_TOURS = [
  {
    name: 'measures',
    query: 'demo',
    async visitStates({ t, page, tapButton, tapElement, tapTab, recordState }) {
      await tapTab(t('common.tabs.Measures'));
      await recordState('catalogue');
      await page.getByRole('searchbox').fill('xyz');
      await recordState('no-matches');
      await tapButton(t('measures.showAll'));
      await tapElement(page.getByRole('button').first());
      await recordState('detail');
      await tapButton(t('measures.addToField'));
      await recordState('field-choice');
    },
  },
  {
    name: 'actions',
    query: 'demo',
    async visitStates({ t, tapButton, recordState }) {
      await tapButton('Norrgärdet');
      await tapButton(t('actions.title'));
      await recordState('list');
      await tapButton(/Oljerättika/);
      await recordState('editor');
      await tapButton(t('actions.remove'));
      await recordState('removed');
      await tapButton(t('actions.addCustom'));
      await recordState('custom');
      await tapButton(t('common.back'));
      await tapButton(t('actions.addFromExamples'));
      await recordState('picker');
    },
  },
];
