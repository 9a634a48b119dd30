export const MAP_TOURS = [
  {
    name: 'map-pins',
    query: 'demo',
    async visitStates({ t, tapButton, tapRadio, tapTab, findControl, recordState }) {
      await tapTab(t('common.tabs.Map'));
      await recordState('satellite');
      await tapButton(t('map.layer'));
      await recordState('layers');
      await tapRadio(t('map.layers.standard'));
      await tapButton(t('common.zoomOut'));
      await recordState('clusters');
      await tapButton(t('map.showAll'));
      await tapButton(/^Hemskiftet/);
      await recordState('callout');
      await tapButton(t('map.sessionCount', { sessionCount: 3 }));
      await recordState('history');
      await tapButton(/^28 /);
      await findControl('button', t('location.removePin')).scrollIntoViewIfNeeded();
      await recordState('session-pin');
      await tapButton(t('map.testAgain'));
      await recordState('test-again');
      await tapButton(t('location.movePin'));
      await recordState('picker');
    },
  },
  {
    name: 'map-offline',
    query: 'demo&network=offline',
    async visitStates({ t, tapButton, tapTab, recordState }) {
      await tapTab(t('common.tabs.Map'));
      await recordState('pins');
      await tapButton(/^Sandbacken/);
      await recordState('callout');
    },
  },
  {
    name: 'map-denied',
    query: 'location=denied&tiles=noKey',
    async visitStates({ t, flows, tapButton, tapTab, fillInput, recordState }) {
      await tapTab(t('common.tabs.Map'));
      await recordState('no-pins');
      await tapButton(t('map.openFields'));
      await flows.addField('Norrgärdet');
      await tapButton('Norrgärdet');
      await tapButton(t('sessions.new'));
      await recordState('new-session');
      await tapButton(t('location.placePin'));
      await recordState('empty-picker');
      await fillInput(t('location.coordinates'), '6477512, 530441');
      await recordState('grid-coordinates');
      await fillInput(t('location.coordinates'), '58,4372 15,5214');
      await tapButton(t('location.confirmPin'));
      await recordState('manual-pin');
      await tapButton(t('sessions.start'));
      await tapButton(t('common.back'));
      await tapButton(t('common.back'));
      await tapTab(t('common.tabs.Map'));
      await tapButton('Norrgärdet');
      await recordState('callout');
    },
  },
  {
    name: 'map-loading',
    async visitStates({ t, tapTab, findText, setDatabaseFault, recordState }) {
      await findText(t('fields.emptyTitle')).waitFor();
      await setDatabaseFault('stalled');
      await tapTab(t('common.tabs.Map'));
      await recordState('loading');
    },
  },
];
