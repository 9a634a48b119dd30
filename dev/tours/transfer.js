import { pickFile } from '../pickFile';
import { buildSampleId, buildSampleText } from '../testing/sampleExport';

const LONG_NAME = 'Åkanten nordväst om Västerlösavägen vid transformatorstation';

function buildNewerText() {
  return buildSampleText(({ fields, sessions, actionItems }) => {
    const [field] = fields;
    fields.push(
      { ...field, id: buildSampleId(100) },
      { ...field, id: buildSampleId(101), name: LONG_NAME },
    );
    for (const record of [sessions[1], actionItems[1]]) record.updatedAt = '2026-11-02T14:05:00Z';
  });
}

export const TRANSFER_TOURS = [
  {
    name: 'transfer-export',
    query: 'demo',
    async visitStates({ t, page, flows, tapTab, tapButton, tapRadio, recordState }) {
      await tapButton('Hemskiftet');
      await flows.startSession();
      await page.reload();
      await tapTab(t('common.tabs.Settings'));
      await recordState('settings');
      await tapButton(t('transfer.export'));
      await recordState('form');
      await tapButton(t('transfer.allFields'));
      await recordState('scope');
      await tapRadio('Hemskiftet');
      await tapButton(t('transfer.export'));
      await tapButton('Close');
      await recordState('ready');
    },
  },
  {
    name: 'transfer-import',
    async visitStates(tour) {
      const { t, tapTab, tapButton, tapRadio, setDatabaseFault, recordState } = tour;
      await tapTab(t('common.tabs.Settings'));
      await tapButton(t('transfer.export'));
      await recordState('nothing-to-export');
      await tapButton(t('common.back'));

      const invalidText = buildSampleText((file) => (file.infiltration[0].volumeMl = 9000));
      await pickFile(tour, t('transfer.importFile'), invalidText);
      await recordState('invalid');
      await pickFile(tour, t('transfer.chooseFile'), buildSampleText());
      await recordState('preview');
      await tapButton(t('transfer.import'));
      await tour.findText(t('transfer.importedTitle')).waitFor();
      await recordState('finished');

      await tapButton(t('common.back'));
      await pickFile(tour, t('transfer.importFile'), buildSampleText());
      await recordState('duplicates');
      await tapButton(t('common.close'));
      await pickFile(tour, t('transfer.importFile'), buildNewerText());
      await tapRadio(t('transfer.useNewer'));
      await recordState('newer');

      await tapButton(t('common.back'));
      await setDatabaseFault('stalled');
      await pickFile(tour, t('transfer.importFile'), buildSampleText());
      await recordState('progress');
    },
  },
];
