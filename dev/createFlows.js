import { GENERAL_QUESTIONS } from '../content/generalQuestions';
import { LAYER_QUESTIONS } from '../content/layerQuestions';
import { SUBTESTS } from '../domain/subtests';
import { createTranslator } from '../i18n/translator';

const STROKE_POINT_COUNT = 12;

/** The sequences of taps that tests, screenshots and benchmarks share, for a `createDriver`. */
export function createFlows(driver, language = 'en') {
  const { t, localizeText } = createTranslator(language);

  async function addField(name) {
    await driver.tapButton(t('fields.add'));
    await driver.fillInput(t('fields.name'), name);
    await driver.tapButton(t('common.save'));
  }

  /** From Field detail to the guidance of the first of `subtests`. */
  async function startSession(subtests = SUBTESTS) {
    await driver.tapButton(t('sessions.new'));
    for (const subtest of SUBTESTS.filter((other) => !subtests.includes(other))) {
      await driver.tapCheckbox(t(`subtests.names.${subtest}`));
    }
    await driver.tapButton(t('sessions.start'));
  }

  /** From the Fields list to the first step of `subtest` on a new field. */
  async function openSubtest(subtest, fieldName = 'North field') {
    await addField(fieldName);
    await driver.tapButton(fieldName);
    await startSession([subtest]);
    await driver.tapButton(t('subtests.start'));
  }

  /** `answers` has one character per question: its value, or ? for "Don't know". */
  async function answerQuestions(questions, answers) {
    for (const [index, answer] of [...answers].entries()) {
      const { title, options } = questions[index];
      await driver.findControl('heading', localizeText(title)).waitFor();
      await driver.tapRadio(
        answer === '?' ? t('results.dontKnow') : localizeText(options[answer].label),
      );
    }
  }

  /** Draws across the photo at the height `y` (0–1), and types the depth of the new line. */
  async function drawLine({ y, lineNumber, depth }) {
    const points = Array.from({ length: STROKE_POINT_COUNT }, (_, index) => ({
      x: 0.03 + (0.94 * index) / (STROKE_POINT_COUNT - 1),
      y: y + 0.012 * Math.sin(index),
    }));
    await driver.dragOver(driver.findControl('img', t('structure.canvas')), points);
    await driver.fillInput(t('structure.lineDepth', { number: lineNumber }), depth);
  }

  async function drawTwoLines() {
    await drawLine({ y: 0.43, lineNumber: 1, depth: '25' });
    await drawLine({ y: 0.63, lineNumber: 2, depth: '40' });
  }

  return {
    addField,
    startSession,
    openSubtest,
    drawLine,
    drawTwoLines,
    answerGeneralQuestions: (answers) => answerQuestions(GENERAL_QUESTIONS, answers),
    async describeLayers(layers) {
      await driver.tapButton(t('structure.describeLayers', { count: layers.length }));
      for (const answers of layers) await answerQuestions(LAYER_QUESTIONS, answers);
    },
  };
}
